export const fakeSharing = {
  sharedUris: [],
  reset () {
    this.sharedUris = []
  }
}

export async function shareAsync (uri) {
  if (!uri.startsWith('file://')) throw new Error(`uri must be a local file URL, got '${uri}'`)
  fakeSharing.sharedUris.push(uri)
}
