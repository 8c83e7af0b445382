import { MAX_LOGO_BYTES, profileSchema, userSchema } from '@sitereel/contract'
import { z } from 'zod'
import { closeAccount } from './closeAccount.js'
import { saveLogo } from './logos.js'
import { getUser, updateUser } from './users.js'

const response = { 200: userSchema }

async function registerLogoUploadRoute (app, dependencies) {
  // The bytes decide the format, since pickers often report a wrong Content-Type.
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, bytes) => bytes)

  app.put('/me/logo', {
    bodyLimit: MAX_LOGO_BYTES,
    schema: { summary: 'Replace the logo with the PNG or JPEG in the body', response }
  }, async ({ userId, body = Buffer.alloc(0) }) => {
    await saveLogo(dependencies, userId, body)
    return getUser(dependencies, userId)
  })
}

export function registerAccountRoutes (app, dependencies) {
  const { database } = dependencies

  app.get('/me', {
    schema: { summary: 'Get the profile and entitlement', response }
  }, ({ userId }) => getUser(dependencies, userId))

  app.put('/me', {
    schema: { summary: 'Replace the profile', body: profileSchema, response }
  }, async ({ userId, body }) => {
    await updateUser(database, userId, body)
    return getUser(dependencies, userId)
  })

  app.delete('/me', {
    schema: { summary: 'Close the account and remove its reports', response: { 204: z.undefined() } }
  }, async ({ userId }, reply) => {
    await closeAccount(database, userId)
    return reply.code(204).send()
  })

  app.register((scope) => registerLogoUploadRoute(scope, dependencies))

  app.delete('/me/logo', {
    schema: { summary: 'Remove the logo from future reports', response }
  }, async ({ userId }) => {
    await updateUser(database, userId, { logoId: null })
    return getUser(dependencies, userId)
  })
}
