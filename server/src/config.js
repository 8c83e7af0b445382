import { readFileSync } from 'node:fs'
import { z } from 'zod'

const APP_REDIRECT_URL = 'sitereel://sso'

const createUrlSchema = (protocol, example) => z.url({ protocol, error: `must be a URL such as ${example}`, abort: true })
const httpUrlSchema = createUrlSchema(/^https?$/, 'https://example.com')

const createListSchema = (itemSchema) => z.string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(itemSchema).min(1))

const domainSchema = z.string().trim().toLowerCase()
  .overwrite((domain) => domain.replace(/^@/, ''))
  .regex(/^([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]+$/u, 'must be a domain such as example.com')

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or CIDR range')
  .refine((address) => !address.endsWith('/0'), 'must not include every address, or any client could forge its own')

const jsonFileSchema = z.string().transform((path, context) => {
  try {
    // TextDecoder removes the byte order mark that Windows editors write.
    return JSON.parse(new TextDecoder().decode(readFileSync(path)))
  } catch (error) {
    // A SyntaxError's message quotes the file, which holds client secrets.
    context.addIssue(`must name a readable JSON file, but ${path} gave ${error.code ?? error.name}`)
    return z.NEVER
  }
})

const oidcProviderSchema = z.object({
  domains: z.array(domainSchema).min(1),
  issuer: httpUrlSchema,
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
  tokenEndpointAuthMethod: z.enum(['client_secret_basic', 'client_secret_post']).optional()
})

export const masterKeySchema = z.string().trim()
  .regex(/^[A-Za-z0-9+/]{43}=?$/, 'must be 32 bytes in base64, as from `openssl rand -base64 32`')
  .transform((text) => Buffer.from(text, 'base64'))

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user@host/database'),
  PUBLIC_URL: httpUrlSchema
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, 'must be an origin, without a path or query'),
  MASTER_KEY: masterKeySchema,
  STORAGE_URL: z.string().regex(/^(file:\/\/\/.+|s3:\/\/[^/]+\/?)$/, 'must be file:///directory or s3://bucket'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: createListSchema(proxyAddressSchema).default(false),
  SMS_WEBHOOK_URL: httpUrlSchema.optional(),
  SMS_WEBHOOK_TOKEN: z.string().optional(),
  OIDC_PROVIDERS_PATH: jsonFileSchema.pipe(z.array(oidcProviderSchema)).default([]),
  ALLOWED_EMAIL_DOMAINS: createListSchema(domainSchema).default(null),
  MAP_TILES_PATH: z.string().optional()
})

function parseEnvironment (env) {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()))
  const { data, error } = environmentSchema.safeParse(variables)
  if (!error) return data
  const formatIssue = ({ path, message }) => `${path.join('.')}: ${path[0] in variables ? message : 'is not set'}`
  throw new Error(`invalid configuration: ${error.issues.map(formatIssue).join('; ')}`)
}

/** Throws an error that names every missing or invalid variable of `env`. */
export function readConfig (env) {
  const variables = parseEnvironment(env)
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL.origin,
    masterKey: variables.MASTER_KEY,
    storageUrl: variables.STORAGE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    host: variables.HOST,
    trustProxy: variables.TRUST_PROXY,
    smsWebhookUrl: variables.SMS_WEBHOOK_URL,
    smsWebhookToken: variables.SMS_WEBHOOK_TOKEN,
    oidcProviders: variables.OIDC_PROVIDERS_PATH,
    allowedEmailDomains: variables.ALLOWED_EMAIL_DOMAINS,
    mapTilesPath: variables.MAP_TILES_PATH,
    appRedirectUrl: APP_REDIRECT_URL
  }
}

/** Returns a rejection handler that names the environment variable at fault. */
export function rethrowWithVariable (variableName) {
  return (cause) => {
    throw new Error(`cannot use ${variableName}: ${cause.message || cause.code}`, { cause })
  }
}
