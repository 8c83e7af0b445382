function showState (container, state, fileName) {
  const notice = container.querySelector(`template[data-state=${state}]`).content.cloneNode(true)
  for (const element of notice.querySelectorAll('strong, p')) {
    element.textContent = element.textContent.replace('{fileName}', () => fileName)
  }
  container.querySelector('[role=status]').replaceChildren(notice)
}

export function setUpFileCheck (container) {
  const input = container.querySelector('input')
  let worker = null

  function checkFile (file) {
    worker?.terminate()
    worker = new Worker(new URL('./hashWorker.js', import.meta.url))
    worker.addEventListener('message', ({ data: sha256 }) => {
      showState(container, sha256 === container.dataset.sha256 ? 'match' : 'mismatch', file.name)
    })
    worker.addEventListener('error', () => showState(container, 'error', file.name))
    worker.postMessage(file)
    showState(container, 'checking', file.name)
  }

  container.querySelector('button').addEventListener('click', () => input.click())
  input.addEventListener('change', () => {
    checkFile(input.files[0])
    // Otherwise choosing the same file again fires no `change`.
    input.value = ''
  })
}
