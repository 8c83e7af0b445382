function normalizeText (text) {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '').replaceAll('’', "'").toLowerCase()
}

/** Whether `texts` together contain each word of `query`, ignoring case, diacritics and the style of apostrophes. */
export function matchesSearch (texts, query) {
  const searchedText = normalizeText(texts.join(' '))
  return normalizeText(query).split(/\s+/).every((word) => searchedText.includes(word))
}
