import { videoTimeSchema } from '@sitereel/contract'

/** The app opens the page with `?viewer=sender`. */
export function isSenderRequest (request) {
  return request.query.viewer === 'sender'
}

/** The page's URLs for `request`. Those that lead back to the page or count a view keep `viewer=sender`. */
export function getPageUrls (request) {
  const path = `/r/${encodeURIComponent(request.params.token)}`
  const query = isSenderRequest(request) ? '?viewer=sender' : ''
  // Without JavaScript, a time code reloads the page with `t`, which becomes the video's media fragment.
  const startTimeS = videoTimeSchema.safeParse(request.query.t).data
  return {
    page: `${path}${query}`,
    comments: `${path}/comments${query}`,
    views: `${path}/views${query}`,
    video: startTimeS ? `${path}/video#t=${startTimeS}` : `${path}/video`,
    original: `${path}/original`,
    archive: `${path}/evidence.zip`,
    poster: `${path}/poster`,
    map: `${path}/map`,
    logo: `${path}/logo`,
    getVideoTimeUrl: (videoTimeS) => `${path}${query}${query ? '&' : '?'}t=${videoTimeS}`
  }
}
