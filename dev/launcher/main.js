import { assertFfmpegInstalled, assertPortFree, createDatabaseIfMissing } from './prerequisites.js'
import { readSettings } from './settings.js'

try {
  const settings = readSettings(process.env)
  await assertFfmpegInstalled()
  for (const [variableName, port] of Object.entries(settings.ports)) await assertPortFree(variableName, port)
  await createDatabaseIfMissing(settings.databaseUrl)

  // Imported after the checks, so that their message comes at once and without any library's warning.
  const { runServices } = await import('./services.js')
  process.exit(await runServices(settings))
} catch (error) {
  console.error(`sitereel: ${error.message}`)
  process.exit(1)
}
