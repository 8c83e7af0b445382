const MIN_VIEW_DURATION_S = 3

/** Counts only what was played, so that seeking is not a view. */
function getPlayedDurationS ({ played }) {
  let durationS = 0
  for (let index = 0; index < played.length; index++) durationS += played.end(index) - played.start(index)
  return durationS
}

export function setUpViewReceipt (video) {
  const { viewsUrl } = video.dataset

  // The browser also fires `timeupdate` at the end of the video.
  video.addEventListener('timeupdate', function sendViewReceipt () {
    const playedDurationS = getPlayedDurationS(video)
    const isViewed = playedDurationS >= MIN_VIEW_DURATION_S || (video.ended && playedDurationS > 0)
    if (!isViewed) return
    video.removeEventListener('timeupdate', sendViewReceipt)
    navigator.sendBeacon(viewsUrl)
  })
}

/** The browser's own controls give no reason when a video fails to load. */
export function setUpPlaybackError (video) {
  const updateNotice = () => { document.querySelector('#playback-error').hidden = video.error === null }
  video.addEventListener('error', updateNotice)
  updateNotice()
}
