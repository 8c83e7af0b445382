import assert from 'node:assert/strict'
import { test } from 'node:test'
import Fastify from 'fastify'
import { getPermanentErrorCode } from '../deliveryErrors.js'
import { createSmsSender } from '../smsSender.js'

const SMS = { to: '+447400123456', body: 'Zoë sent you a video report' }

async function startWebhook (context, statusCode) {
  const requests = []
  const webhook = Fastify().post('/sms', async ({ headers, body }, reply) => {
    requests.push({ authorization: headers.authorization, body })
    return reply.code(statusCode).headers({ 'x-message-id': 'sms-1', location: '/sms' }).send(body)
  })
  const origin = await webhook.listen({ host: '127.0.0.1', port: 0 })
  context.after(() => webhook.close())
  return { webhook, requests, smsSender: createSmsSender({ smsWebhookUrl: `${origin}/sms`, smsWebhookToken: 'secret' }) }
}

test('the webhook receives the text as JSON with the bearer token', async (context) => {
  const { smsSender, requests } = await startWebhook(context, 202)

  await smsSender.sendSms(SMS)

  assert.deepEqual(requests, [{ authorization: 'Bearer secret', body: SMS }])
})

test('the response’s X-Message-Id becomes providerId', async (context) => {
  const { smsSender } = await startWebhook(context, 204)

  assert.deepEqual(await smsSender.sendSms(SMS), { providerId: 'sms-1' })
})

for (const [statusCode, expectedCode] of [
  [302, 'message_rejected'],
  [400, 'address_rejected'],
  [401, 'message_rejected'],
  [429, null],
  [503, null]
]) {
  test(`a ${statusCode} from the webhook is ${expectedCode ?? 'temporary'}`, async (context) => {
    const { smsSender } = await startWebhook(context, statusCode)

    assert.equal(await smsSender.sendSms(SMS).catch(getPermanentErrorCode), expectedCode)
  })
}

test('an error omits the webhook’s response body, which can echo the link', async (context) => {
  const { smsSender } = await startWebhook(context, 400)

  await assert.rejects(smsSender.sendSms(SMS), { message: 'SMS webhook answered 400' })
})

test('an unreachable webhook is temporary', async (context) => {
  const { smsSender, webhook } = await startWebhook(context, 200)
  await webhook.close()

  assert.equal(await smsSender.sendSms(SMS).catch(getPermanentErrorCode), null)
})

test('without SMS_WEBHOOK_URL a text fails with sms_not_configured', async () => {
  assert.equal(await createSmsSender({}).sendSms(SMS).catch(getPermanentErrorCode), 'sms_not_configured')
})
