import { setUpCommentForm } from './commentForm.js'
import { setUpCopyButtons } from './copyButtons.js'
import { setUpFileCheck } from './fileCheck.js'
import { setUpTimeCodeLinks, setUpVideoTimeOption } from './timeCodes.js'
import { setUpPlaybackError, setUpViewReceipt } from './player.js'

const video = document.querySelector('video')
const commentForm = document.querySelector('#comment-form')

setUpViewReceipt(video)
setUpPlaybackError(video)
setUpTimeCodeLinks(video)
setUpVideoTimeOption(video, commentForm)
setUpCommentForm(commentForm)
setUpFileCheck(document.querySelector('#file-check'))
setUpCopyButtons()
