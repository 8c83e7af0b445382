/** An SmsSender that keeps each text in `messages` and passes it to `onMessage`, instead of sending it. */
export function createFakeSmsSender ({ onMessage } = {}) {
  const messages = []
  return {
    messages,
    async sendSms ({ to, body }) {
      messages.push({ to, body })
      onMessage?.({ to, body })
      return { providerId: `fake-sms-${messages.length}` }
    }
  }
}
