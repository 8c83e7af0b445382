import { getInitials } from '@sitereel/contract'
import { Disc } from './Disc.js'
import { Text } from './Text.js'

const FONT_SIZE_RATIO = 0.35
const TOKENS_BY_VARIANT = {
  muted: { foreground: 'text', background: 'surfaceMuted' },
  brand: { foreground: 'onBrand', background: 'brand' },
  light: { foreground: 'onAccent', background: 'onMedia' }
}

export function Avatar ({ name, size = 44, variant = 'muted' }) {
  const { foreground, background } = TOKENS_BY_VARIANT[variant]
  const fontSize = Math.round(size * FONT_SIZE_RATIO)

  return (
    <Disc size={size} color={background}>
      <Text variant='label' color={foreground} allowFontScaling={false} style={{ fontSize, lineHeight: size / 2 }}>
        {getInitials(name)}
      </Text>
    </Disc>
  )
}
