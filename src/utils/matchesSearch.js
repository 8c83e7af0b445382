const normalizeText = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '').toLowerCase().trim()

/** Whether one of `texts` (null entries are skipped) contains `query`, ignoring case and diacritics. */
export function matchesSearch (texts, query) {
  const normalizedQuery = normalizeText(query)
  return texts.some((text) => text && normalizeText(text).includes(normalizedQuery))
}
