import { formatTimeCode, getReportTitle } from '@sitereel/contract'
import { getMessageId } from '../mail/mailer.js'
import { renderEmail } from '../mail/renderEmail.js'
import { getShareUrl } from '../reports/reportLinks.js'

// Keeps the HTML under the 102 KB at which Gmail clips a message.
const MAX_QUOTED_COMMENTS = 20

function createCommentView ({ authorName, body, videoTimeS }) {
  return { authorName, body, videoTimeText: videoTimeS === null ? '' : `at ${formatTimeCode(videoTimeS)}` }
}

function renderCommentsText ({ countText, title, comments, omissionText, commentsUrl }) {
  const quotes = comments.map(({ authorName, videoTimeText, body }) =>
    [`${authorName} ${videoTimeText}`.trim(), body].join(':\n')
  )
  const paragraphs = [`${countText} on your report: ${title}`, ...quotes, omissionText, `Open the comments:\n${commentsUrl}\n`]
  return paragraphs.filter(Boolean).join('\n\n')
}

export function buildCommentEmail (config, to, report, comments) {
  const title = getReportTitle(report)
  const countText = comments.length === 1 ? 'New comment' : `${comments.length} new comments`
  const omittedCount = comments.length - MAX_QUOTED_COMMENTS
  const view = {
    to,
    subject: `${countText}: ${title}`,
    previewText: `${comments[0].authorName}: ${comments[0].body}`,
    title,
    countText,
    comments: comments.slice(0, MAX_QUOTED_COMMENTS).map(createCommentView),
    omissionText: omittedCount > 0 ? `And ${omittedCount} more on the report page.` : null,
    // With viewer=sender, the reporter's own visit does not count as a view.
    commentsUrl: `${getShareUrl(config, report)}?viewer=sender#comments`
  }
  return {
    to,
    messageId: getMessageId(config, `comments.${comments.at(-1).id}`),
    subject: view.subject,
    text: renderCommentsText(view),
    html: renderEmail('notifications/templates/comments', view)
  }
}
