const CONTACTS = [
  { name: 'Helen Marsh', email: 'Helen@example.com', phone: '+44 (0)7700 900764' },
  { name: 'Dan Whitlock', email: '', phone: '+44 7700 900527' },
  { name: 'Luis Ortega', email: 'luis@example.com', phone: '' }
]

function createButton (label, value) {
  const button = Object.assign(document.createElement('button'), { textContent: label, value })
  button.style.cssText = 'padding: 14px 48px; border: 0; border-radius: 14px; font: 17px system-ui'
  return button
}

/** Offers sample contacts in a dialog, since a desktop browser has no address book. */
function pickContact () {
  const form = Object.assign(document.createElement('form'), { method: 'dialog' })
  form.style.cssText = 'display: grid; gap: 8px'
  form.append(...CONTACTS.map(({ name }) => createButton(name, name)), createButton('Cancel', ''))

  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: 'Sample contacts' })
  dialog.style.cssText = 'border: 0; border-radius: 22px'
  dialog.append(form)
  document.body.append(dialog)
  dialog.showModal()

  return new Promise((resolve) => dialog.addEventListener('close', () => {
    dialog.remove()
    resolve(CONTACTS.find(({ name }) => name === dialog.returnValue) ?? null)
  }))
}

export const contactPicker = { pickContact }
