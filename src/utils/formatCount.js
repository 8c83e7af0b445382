/** Formats (3, 'day') as '3 days'. Hermes has no Intl.PluralRules. */
export function formatCount (count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}
