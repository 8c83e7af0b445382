const REQUEST_TIMEOUT_MS = 20_000
const REPORT_GONE_STATUS_CODES = [404, 410]
const SERVER_RENDERED_IDS = ['comment-thread', 'author-name-error', 'body-error', 'comment-failure']

function updateCharacterCount (form) {
  const counter = form.querySelector('.character-count')
  const characterCount = [...form.elements.body.value].length
  counter.querySelector('span').textContent = characterCount.toLocaleString('en')
  counter.classList.toggle('is-exceeded', characterCount > Number(counter.dataset.maxLength))
}

/** Copies the comments and messages from `responsePage`, and leaves the video and the typed text alone. */
function applyResponsePage (form, responsePage) {
  for (const id of SERVER_RENDERED_IDS) {
    document.getElementById(id).replaceChildren(...responsePage.getElementById(id).childNodes)
  }
  for (const input of form.querySelectorAll('.input')) {
    input.setAttribute('aria-invalid', responsePage.getElementById(input.id).getAttribute('aria-invalid'))
  }
  form.querySelector('[aria-invalid=true]')?.focus()
}

function showFailure (form, message) {
  const notice = form.querySelector('template').content.cloneNode(true)
  notice.querySelector('p').textContent = message
  form.querySelector('#comment-failure').replaceChildren(notice)
}

async function postComment (form) {
  const response = await fetch(form.action, {
    method: 'POST',
    body: new URLSearchParams(new FormData(form)),
    signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS) // Absent before Safari 16.
  })
  if (REPORT_GONE_STATUS_CODES.includes(response.status)) {
    return showFailure(form, 'This report is no longer available. Contact the sender instead.')
  }
  const responsePage = new DOMParser().parseFromString(await response.text(), 'text/html')
  if (!responsePage.getElementById('comment-thread')) {
    throw new Error(`the response with status ${response.status} is not the report page`)
  }
  applyResponsePage(form, responsePage)
  if (!response.ok) return
  form.elements.body.value = ''
  updateCharacterCount(form)
  form.querySelector('[role=status]').textContent = 'Comment posted.'
}

function setSubmitting (form, isSubmitting) {
  // Unlike `disabled`, these keep the keyboard focus where it is.
  form.querySelector('button').setAttribute('aria-disabled', isSubmitting)
  form.elements.body.readOnly = isSubmitting
}

async function submitForm (form) {
  form.querySelector('#comment-failure').replaceChildren()
  form.querySelector('[role=status]').textContent = ''
  setSubmitting(form, true)
  try {
    await postComment(form)
  } catch (error) {
    console.error(error)
    showFailure(form, 'Your text is still here. Try again.')
  }
  setSubmitting(form, false)
}

export function setUpCommentForm (form) {
  updateCharacterCount(form)
  form.addEventListener('input', ({ target }) => {
    updateCharacterCount(form)
    if (!target.matches('[aria-invalid=true]')) return
    target.setAttribute('aria-invalid', false)
    target.closest('.field').querySelector('.field-error').replaceChildren()
  })
  form.addEventListener('submit', (event) => {
    event.preventDefault()
    const isSubmitting = form.elements.body.readOnly
    if (!isSubmitting) submitForm(form)
  })
}
