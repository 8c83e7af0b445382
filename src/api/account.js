import { userSchema } from '@sitereel/contract'
import { createBinaryBody } from './client.js'

const PNG_FIRST_BYTE = 0x89

export function createAccountApi ({ sendRequest }) {
  function uploadLogo (bytes) {
    const contentType = bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg'
    return sendRequest('PUT', '/me/logo', { ...createBinaryBody(bytes, contentType), schema: userSchema })
  }

  return {
    getUser: () => sendRequest('GET', '/me', { schema: userSchema }),
    updateProfile: (data) => sendRequest('PUT', '/me', { data, schema: userSchema }),
    uploadLogo,
    deleteLogo: () => sendRequest('DELETE', '/me/logo', { schema: userSchema }),
    submitReceipt: (data) => sendRequest('POST', '/me/entitlement', { data, schema: userSchema }),
    closeAccount: () => sendRequest('DELETE', '/me')
  }
}
