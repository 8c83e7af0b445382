// Mail clients drop style sheets, so the templates write these declarations inline.

export const colors = {
  background: '#F6F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE7',
  border: '#E3E1DC',
  text: '#0E1C33',
  textSecondary: '#4C586C',
  brand: '#0F2140',
  onBrand: '#FFFFFF'
}

export const styles = {
  title: `font-size:22px;line-height:28px;font-weight:700;letter-spacing:-0.45px;color:${colors.text}`,
  body: `font-size:16px;line-height:22px;color:${colors.textSecondary}`,
  bodyStrong: `font-size:16px;line-height:22px;font-weight:600;color:${colors.text}`,
  subhead: `font-size:14px;line-height:20px;color:${colors.textSecondary}`,
  label: `font-size:14px;line-height:20px;font-weight:600;color:${colors.text}`,
  divider: `border-top:1px solid ${colors.border}`
}
