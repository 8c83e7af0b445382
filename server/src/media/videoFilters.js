// 203 nits is the reference white of HDR (ITU-R BT.2408). Mobius compresses only the highlights,
// so everything below them keeps its brightness and colour.
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
  'format=yuv420p'
]

/** H.264 in 4:2:0 needs even dimensions. */
const roundToEven = (length) => Math.max(2, 2 * Math.round(length / 2))

/**
 * The FFmpeg filter chain that gives an SDR picture within `maxLongSide` by `maxShortSide`,
 * in `colorMatrix` and `colorRange`. FFmpeg applies the rotation metadata before it.
 */
export function getVideoFilterChain ({ width, height, isHdr }, { maxLongSide, maxShortSide, colorMatrix, colorRange }) {
  const scale = Math.min(1, maxLongSide / Math.max(width, height), maxShortSide / Math.min(width, height))
  const scaleFilter = `scale=${roundToEven(width * scale)}:${roundToEven(height * scale)}`
  return [
    // Tone mapping is the slowest step, so it gets the scaled picture.
    ...(isHdr ? [scaleFilter, ...TONE_MAPPING_FILTERS] : []),
    `${scaleFilter}:out_color_matrix=${colorMatrix}:out_range=${colorRange}`,
    'setsar=1'
  ].join(',')
}
