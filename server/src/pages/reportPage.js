import { openReportFile } from '../reports/reportFiles.js'
import { createCommentFormView } from './commentFormView.js'
import { getPageUrls } from './pageUrls.js'
import { hasVisibleLogo } from './publicFiles.js'
import { sendPage } from './renderTemplate.js'
import { createReportView } from './reportView.js'

/** `commentError` is the ApiError that refused the comment in `request`, if any. */
export async function sendReportPage (dependencies, request, reply, commentError) {
  const { report } = request
  const urls = getPageUrls(request)
  const [view, poster, map] = await Promise.all([
    createReportView(dependencies, report),
    openReportFile(dependencies, report, 'poster'),
    openReportFile(dependencies, report, 'map')
  ])
  return sendPage(reply, 'report/page', {
    ...view,
    scriptName: 'report.js',
    commentForm: createCommentFormView(request, commentError),
    urls: {
      ...urls,
      poster: poster && urls.poster,
      linkPreview: poster && `${view.shareUrl}/poster`,
      map: map && urls.map,
      logo: hasVisibleLogo(report) ? urls.logo : null
    }
  })
}
