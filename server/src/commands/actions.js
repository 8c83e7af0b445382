import { disableUser } from '../accounts/disableUser.js'
import { extendTrial } from '../billing/extendTrial.js'
import { masterKeySchema } from '../config.js'
import { runRetention } from '../retention/runRetention.js'
import { rotateMasterKey } from '../storage/keyring.js'
import { findStorageProblems } from './findStorageProblems.js'

function printLine (text) {
  process.stdout.write(`${text}\n`)
}

export async function runExpireReports (dependencies) {
  const counts = await runRetention(dependencies)
  printLine(`Reports expired: ${counts.expiredReportCount}`)
  printLine(`Abandoned uploads purged: ${counts.abandonedUploadCount}`)
  printLine(`Unused logos deleted: ${counts.unusedLogoCount}`)
  printLine(`Orphan objects deleted: ${counts.orphanObjectCount}`)
}

export async function runVerifyStorage (dependencies) {
  let checkedCount = 0
  let corruptCount = 0
  for await (const problems of findStorageProblems(dependencies)) {
    problems.forEach(printLine)
    checkedCount += 1
    if (problems.length > 0) corruptCount += 1
  }
  if (corruptCount > 0) throw new Error(`${corruptCount} of ${checkedCount} reports and logos failed verification`)
  printLine(`Reports and logos verified: ${checkedCount}`)
}

export async function runRotateMasterKey ({ database, config }) {
  const { data: newMasterKey, error } = masterKeySchema.safeParse(process.env.NEW_MASTER_KEY ?? '')
  if (error) throw new Error(`NEW_MASTER_KEY ${error.issues[0].message}`)
  if (newMasterKey.equals(config.masterKey)) throw new Error('NEW_MASTER_KEY must differ from MASTER_KEY')
  await rotateMasterKey(database, config.masterKey, newMasterKey)
  printLine('Master key rotated. Set MASTER_KEY to the new key on every server before it next starts.')
  printLine('Keep the old key for as long as you keep database backups made before now.')
}

export async function runExtendTrial (dependencies, emailOrDomain, dayCount) {
  const accountCount = await extendTrial(dependencies, { emailOrDomain, dayCount })
  if (accountCount === 0) throw new Error(`no account matches ${emailOrDomain}`)
  printLine(`Trials extended by ${dayCount} days: ${accountCount}`)
}

export async function runDisableUser (dependencies, email) {
  if (!await disableUser(dependencies, email)) throw new Error(`no account signs in as ${email}`)
  printLine(`Disabled ${email}. Its reports stay available until they expire.`)
}
