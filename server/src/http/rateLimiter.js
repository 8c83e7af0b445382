import { ApiError } from '@sitereel/contract'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'

/** Allows `points` calls of consume per key in `durationS`, counted across all server processes. */
export function createRateLimiter ({ pool, keyring }, { name, points, durationS, message }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration: durationS
  })
  // Keys contain email and IP addresses.
  const hashKey = (key) => keyring.computeKeyedHash('rate limit', key)

  return {
    async consume (key) {
      try {
        await limiter.consume(hashKey(key))
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? new ApiError('rate_limited', message) : rejection
      }
    },

    refund: (key) => limiter.reward(hashKey(key))
  }
}
