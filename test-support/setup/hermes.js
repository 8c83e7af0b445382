// Node has these APIs and Hermes does not, so code that uses them would pass here and throw on a phone.
const UNSUPPORTED_APIS = [
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Intl, ['supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [globalThis, ['crypto']]
]

for (const [owner, names] of UNSUPPORTED_APIS) {
  for (const name of names) delete owner[name]
}
