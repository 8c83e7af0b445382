export const fakeClipboard = {
  text: '',
  reset () {
    this.text = ''
  }
}

export async function setStringAsync (text) {
  fakeClipboard.text = text
  return true
}
