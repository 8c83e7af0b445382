const CONFIRMATION_DURATION_MS = 2000

// navigator.clipboard exists only in a secure context, and the page is also served over plain HTTP.
function copyText (text) {
  const textarea = Object.assign(document.createElement('textarea'), {
    value: text,
    readOnly: true,
    className: 'visually-hidden'
  })
  // Inside the viewport, so that selecting it does not scroll the page.
  Object.assign(textarea.style, { position: 'fixed', top: 0 })
  document.body.append(textarea)
  textarea.select()
  // On iOS, select() alone can leave the selection empty.
  textarea.setSelectionRange(0, text.length)
  const isCopied = document.execCommand('copy')
  textarea.remove()
  return isCopied
}

function setCopied (button, isCopied) {
  button.classList.toggle('is-copied', isCopied)
  document.querySelector('#copy-status').textContent = isCopied ? 'Copied.' : ''
}

export function setUpCopyButtons () {
  for (const button of document.querySelectorAll('[data-copy-text]')) {
    button.addEventListener('click', () => {
      setCopied(button, copyText(button.dataset.copyText))
      button.focus()
      setTimeout(() => setCopied(button, false), CONFIRMATION_DURATION_MS)
    })
  }
}
