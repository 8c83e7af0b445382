const CREDENTIAL_TABLES = ['signInCodes', 'ssoRequests', 'ssoCodes', 'authTokens']

export async function deleteSpentCredentials ({ database, clock }) {
  for (const table of CREDENTIAL_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute()
  }
}
