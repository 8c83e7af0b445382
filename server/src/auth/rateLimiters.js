import { createRateLimiter } from '../http/rateLimiter.js'

export function createAuthRateLimiters (dependencies) {
  return {
    codesPerEmailAndIp: createRateLimiter(dependencies, {
      name: 'codesPerEmailAndIp',
      points: 5,
      durationS: 15 * 60,
      message: 'at most 5 codes per email and IP address per 15 minutes'
    }),
    codesPerIp: createRateLimiter(dependencies, {
      name: 'codesPerIp',
      points: 300,
      durationS: 60 * 60,
      message: 'at most 300 codes per IP address per hour'
    }),
    wrongGuessesPerEmail: createRateLimiter(dependencies, {
      name: 'wrongGuessesPerEmail',
      points: 50,
      durationS: 24 * 60 * 60,
      message: 'at most 50 wrong guesses per email per day'
    })
  }
}
