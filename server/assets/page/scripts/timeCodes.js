import { formatTimeCode } from './formatting.js'

export function setUpTimeCodeLinks (video) {
  // Delegated, since posting a comment replaces the links.
  document.addEventListener('click', (event) => {
    const link = event.target.closest('a[data-video-time-s]')
    if (!link) return
    event.preventDefault()
    video.currentTime = Number(link.dataset.videoTimeS)
    video.scrollIntoView({ block: 'nearest' })
    video.focus({ preventScroll: true })
    video.play().catch(console.error)
  })
}

/** Keeps the form's "Link to this moment" checkbox at the video's position. */
export function setUpVideoTimeOption (video, form) {
  const { videoTimeS: checkbox, body } = form.elements

  function updateOption () {
    checkbox.value = Math.floor(video.currentTime)
    // `defaultChecked` has no effect once the user has toggled the checkbox.
    checkbox.defaultChecked = video.currentTime >= 1 && !video.ended
    form.querySelector('.time-code').textContent = formatTimeCode(video.currentTime)
  }

  // A comment is about the moment at which typing began, unless the user then pauses or seeks.
  video.addEventListener('timeupdate', () => {
    if (body.value === '' || (video.paused && !video.ended)) updateOption()
  })
  video.addEventListener('seeked', updateOption)
}
