export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
  buttonGap: 10,
  labelGap: 6
}

export const radii = { thumbnail: 14, field: 16, button: 18, card: 22, sheet: 28, full: 999 }

/** Minimum heights: text follows the system font scale, so a control may grow. */
export const sizes = { touchTarget: 48, control: 56 }

export const floatingShadow = '0 6px 18px rgba(5, 10, 20, 0.28)'
