import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { radii, sizes, spacing, useStyles } from '../../theme/index.js'
import { FieldError } from './FieldError.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'
import { useInputProps } from './useInputProps.js'

/** `isInvalid` marks the field without a message. `leading` goes before the input, which `Input` renders. */
export function TextField ({
  label, isOptional, icon, leading, error, isInvalid, Input = TextInput, onBlur, style, ...otherProps
}) {
  const styles = useStyles(createStyles)
  const inputProps = useInputProps()
  const [isFocused, setIsFocused] = useState(false)

  function handleBlur () {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant='label'>
        {label}
        {isOptional && <Text variant='subhead' color='textSecondary'> (optional)</Text>}
      </Text>
      <View style={[styles.frame, isFocused && styles.focusedFrame, (isInvalid || error) && styles.invalidFrame]}>
        {leading}
        {icon && <Icon name={icon} size={22} color='textSecondary' />}
        <Input
          {...inputProps}
          aria-label={label}
          accessibilityHint={error}
          {...otherProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}

// The padding shrinks as the border grows, so that the text does not move.
const createBorder = (borderWidth, borderColor) => (
  { borderWidth, borderColor, paddingHorizontal: spacing.lg - borderWidth }
)

const createStyles = ({ colors }) => StyleSheet.create({
  field: { gap: spacing.labelGap },
  frame: {
    ...createBorder(1, colors.borderStrong),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    borderRadius: radii.field,
    backgroundColor: colors.surface
  },
  focusedFrame: createBorder(2, colors.text),
  invalidFrame: createBorder(2, colors.danger)
})
