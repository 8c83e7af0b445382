const sharedColors = {
  onAccent: '#0B1730',
  onBrand: '#FFFFFF',
  onBrandFill: 'rgba(255, 255, 255, 0.16)',
  onDangerSolid: '#FFFFFF',
  mediaScrim: 'rgba(8, 15, 28, 0.82)',
  onMedia: '#FFFFFF',
  onMediaMuted: '#D5DCE8',
  backdrop: 'rgba(5, 10, 20, 0.6)'
}

export const lightColors = {
  ...sharedColors,
  background: '#F6F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE7',
  border: '#E3E1DC',
  borderStrong: '#838B99',
  text: '#0E1C33',
  textSecondary: '#4C586C',
  accent: '#FF6F4B',
  accentPressed: '#F25A33',
  accentText: '#B2350F',
  accentTint: '#FFE9E1',
  brand: '#0F2140',
  onBrandMuted: '#B9C6DC',
  success: '#0A6844',
  successTint: '#DFF4E8',
  info: '#1950B0',
  infoTint: '#E3EDFD',
  warning: '#7A4D00',
  warningTint: '#FDF0CD',
  danger: '#B3143A',
  dangerTint: '#FDE6EA',
  dangerSolid: '#B3143A'
}

export const darkColors = {
  ...sharedColors,
  background: '#0A1322',
  surface: '#142036',
  surfaceMuted: '#21304B',
  border: '#263552',
  borderStrong: '#7080A0',
  text: '#F4F6FA',
  textSecondary: '#ABB8CE',
  accent: '#FF7D5C',
  accentPressed: '#FF967B',
  accentText: '#FF9F85',
  accentTint: '#43282A',
  brand: '#1B3158',
  onBrandMuted: '#C2CEE2',
  success: '#62DBA6',
  successTint: '#12382F',
  info: '#93BCFF',
  infoTint: '#182F57',
  warning: '#F7CA63',
  warningTint: '#39311C',
  danger: '#FF98AB',
  dangerTint: '#421E30',
  dangerSolid: '#C81F46'
}

const TOKENS_BY_TONE = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' }
}

/** Returns the names of the `foreground` and `background` color tokens of `tone`. */
export function getToneTokens (tone) {
  return TOKENS_BY_TONE[tone]
}
