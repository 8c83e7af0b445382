import { darkColors, getToneTokens, lightColors } from '../colors.js'

const MIN_TEXT_CONTRAST = 4.5
const MIN_OUTLINE_CONTRAST = 3
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722]

const SCREEN_FILLS = ['background', 'surface']
const TONE_TOKENS = ['neutral', 'accent', 'success', 'info', 'warning', 'danger'].map(getToneTokens)

const createPairs = (foreground, backgrounds) => backgrounds.map((background) => [foreground, background])

const TEXT_PAIRS = [
  ...TONE_TOKENS.flatMap(({ foreground, background }) => createPairs(foreground, [background, ...SCREEN_FILLS])),
  ...createPairs('text', ['successTint', 'infoTint', 'warningTint', 'dangerTint']),
  ...createPairs('textSecondary', ['surfaceMuted', ...SCREEN_FILLS]),
  ...createPairs('onAccent', ['accent', 'accentPressed']),
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
  ['onDangerSolid', 'dangerSolid'],
  ['surface', 'warning'],
  ['onMedia', 'mediaScrim'],
  ['onMediaMuted', 'mediaScrim']
]

/** Returns the RGB channels of `color`. A translucent color is composited over white, its worst case. */
function parseChannels (color) {
  if (color.startsWith('#')) return [...Buffer.from(color.slice(1), 'hex')]
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number)
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha))
}

function getRelativeLuminance (color) {
  return parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0)
}

function getContrastRatio (firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

test('getContrastRatio returns the WCAG ratio of gray #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54)
})

describe.each([['light', lightColors], ['dark', darkColors]])('%s theme', (scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA for text', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  test.each(SCREEN_FILLS)('borderStrong on %s meets WCAG AA for controls', (background) => {
    expect(getContrastRatio(colors.borderStrong, colors[background])).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST)
  })
})
