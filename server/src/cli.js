import { TRIAL_DAYS } from '@sitereel/contract'
import { InvalidArgumentError, program } from 'commander'
import {
  runDisableUser, runExpireReports, runExtendTrial, runRotateMasterKey, runVerifyStorage
} from './commands/actions.js'
import { readConfig } from './config.js'
import { closeDependencies, createDependencies } from './dependencies.js'

const MAX_EXTENSION_DAYS = 36_500

function parseDayCount (text) {
  const dayCount = Number(text)
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_EXTENSION_DAYS) {
    throw new InvalidArgumentError(`It must be an integer from 1 to ${MAX_EXTENSION_DAYS}.`)
  }
  return dayCount
}

function withDependencies (runAction) {
  return async (...commandArguments) => {
    const dependencies = await createDependencies(readConfig(process.env))
    try {
      await runAction(dependencies, ...commandArguments)
    } finally {
      await closeDependencies(dependencies)
    }
  }
}

program.name('node server/src/cli.js')
  .description('Operator commands. They read the same environment variables as the server.')

program.command('expire-reports')
  .description('run the daily retention job now')
  .action(withDependencies(runExpireReports))

program.command('verify-storage')
  .description('decrypt and hash every report and logo; exit 1 if an object is missing or altered')
  .action(withDependencies(runVerifyStorage))

program.command('rotate-master-key')
  .description('replace MASTER_KEY with NEW_MASTER_KEY')
  .action(withDependencies(runRotateMasterKey))

program.command('extend-trial')
  .description('extend the trial of one account or of every account in a domain')
  .argument('<email-or-domain>', 'a sign-in address, or a domain such as example.com')
  .argument('[days]', 'days to add', parseDayCount, TRIAL_DAYS)
  .action(withDependencies(runExtendTrial))

program.command('disable-user')
  .description("revoke an account's tokens and block its sign-in; its reports stay")
  .argument('<email>', 'the sign-in address')
  .action(withDependencies(runDisableUser))

await program.parseAsync().catch((error) => program.error(`sitereel: ${error.message}`))
