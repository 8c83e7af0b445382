import { readLogo } from '../accounts/logos.js'
import { getInlineStyles } from '../pages/assets.js'
import { hasVisibleLogo, IMAGE_CONTENT_TYPE_BY_KIND } from '../pages/publicFiles.js'
import { renderTemplate } from '../pages/renderTemplate.js'
import { createReportView } from '../pages/reportView.js'
import { readReportFile } from '../reports/reportFiles.js'

const toDataUrl = ({ bytes, contentType }) => `data:${contentType};base64,${bytes.toString('base64')}`

async function readImageDataUrl (dependencies, report, kind) {
  const bytes = await readReportFile(dependencies, report, kind)
  return bytes && toDataUrl({ bytes, contentType: IMAGE_CONTENT_TYPE_BY_KIND[kind] })
}

/** The report page with its styles and images embedded. It plays `videoName` from its own directory. */
export async function renderArchivedPage (dependencies, report, videoName) {
  return renderTemplate('report/page', {
    ...await createReportView(dependencies, report),
    isArchived: true,
    inlineStyles: getInlineStyles(),
    urls: {
      video: videoName,
      poster: await readImageDataUrl(dependencies, report, 'poster'),
      map: await readImageDataUrl(dependencies, report, 'map'),
      logo: hasVisibleLogo(report) ? toDataUrl(await readLogo(dependencies, report.logoId)) : null,
      getVideoTimeUrl: (videoTimeS) => `${videoName}#t=${videoTimeS}`
    }
  })
}
