const MAX_LISTED_NAMES = 3

const getFirstName = ({ name }) => name.split(/\s+/)[0]

/** Returns each recipient's first name, or the full name where two first names are equal. */
export function getShortNames (recipients) {
  const firstNames = recipients.map((recipient) => getFirstName(recipient).toLowerCase())
  return recipients.map((recipient, index) => {
    const isUnique = firstNames.indexOf(firstNames[index]) === firstNames.lastIndexOf(firstNames[index])
    return isUnique ? getFirstName(recipient) : recipient.name
  })
}

/** Formats recipients as 'Priya and Tom' or 'Priya, Tom and 3 others'. Hermes has no Intl.ListFormat. */
export function formatNameList (recipients) {
  const names = getShortNames(recipients)
  const parts = names.length > MAX_LISTED_NAMES ? [names[0], names[1], `${names.length - 2} others`] : names
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('')
}
