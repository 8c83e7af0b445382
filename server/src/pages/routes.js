import { getPublicKeyPem } from '../evidence/signingKey.js'

export async function registerPageRoutes (app, dependencies) {
  app.get('/signing-key.pem', () => getPublicKeyPem(dependencies))
}
