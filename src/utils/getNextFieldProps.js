/** The props of a field whose return key focuses the field `nextName`. `setFocus` comes from useForm. */
export function getNextFieldProps (setFocus, nextName) {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
}
