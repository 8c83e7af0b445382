import { getReportTitle } from '@sitereel/contract'
import { create as createContentDisposition } from 'content-disposition'
import { MAP_IMAGE } from '../map/mapImage.js'

// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_FILE_TITLE_LENGTH = 56

export const IMAGE_CONTENT_TYPE_BY_KIND = { poster: 'image/jpeg', map: MAP_IMAGE.contentType }

export function hasVisibleLogo ({ isLogoVisible, logoId }) {
  return isLogoVisible && logoId !== null
}

/** Makes the response a download that is named after the report's title, followed by `suffix`. */
export function setDownloadName (reply, report, suffix) {
  const title = getReportTitle(report).replace(/[\\/:*?"<>|\p{Bidi_Control}]/gu, '_')
  const fileName = [...title].slice(0, MAX_FILE_TITLE_LENGTH).join('') + suffix
  reply.header('content-disposition', createContentDisposition(fileName))
}
