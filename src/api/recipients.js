import { recipientListSchema, recipientSchema } from '@sitereel/contract'

export function createRecipientsApi ({ sendRequest }) {
  return {
    listRecipients: (options) => sendRequest('GET', '/recipients', { ...options, schema: recipientListSchema }),
    saveRecipient: (id, data, options) =>
      sendRequest('PUT', `/recipients/${id}`, { ...options, data, schema: recipientSchema }),
    deleteRecipient: (id, options) => sendRequest('DELETE', `/recipients/${id}`, options)
  }
}
