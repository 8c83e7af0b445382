import { runRetention } from './runRetention.js'

async function runRetentionJob (dependencies) {
  dependencies.logger.info(await runRetention(dependencies), 'retention finished')
}

export const retentionJobs = [{ name: 'runRetention', cron: '0 3 * * *', run: runRetentionJob }]
