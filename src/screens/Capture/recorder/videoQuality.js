export const VIDEO_QUALITY_BY_MODE = {
  live: { resolution: '720p', bitsPerSecond: 2_000_000 },
  hq: { resolution: '1080p', bitsPerSecond: 8_000_000 }
}
