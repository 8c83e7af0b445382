import { SIGN_IN_CODE_LENGTH } from '@sitereel/contract'
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { Text, useInputProps } from '../../../components/ui/index.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'

const CELL_INDEXES = [...Array(SIGN_IN_CODE_LENGTH).keys()]

/** Keeps the digits of `text`. Digits typed after a complete `previousCode` start a new code. */
function parseCode (text, previousCode) {
  const digits = text.replace(/\D/g, '')
  const isAppended = previousCode.length === SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode)
  return digits.slice(isAppended ? SIGN_IN_CODE_LENGTH : 0).slice(0, SIGN_IN_CODE_LENGTH)
}

/** One cell per digit, under a single transparent input, so that paste and autofill work. */
export function CodeInput ({ code, isInvalid, isVerifying, onChange }) {
  const styles = useStyles(createStyles)
  const { keyboardAppearance } = useInputProps()
  const [isFocused, setIsFocused] = useState(false)

  function getCellStyle (index) {
    if (isVerifying) return styles.verifyingCell
    if (isInvalid) return styles.invalidCell
    return isFocused && index === code.length && styles.focusedCell
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View key={index} style={[styles.cell, getCellStyle(index)]}>
            <Text variant='title1' color={isVerifying ? 'textSecondary' : 'text'}>{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label='Sign-in code'
        autoFocus
        caretHidden
        autoComplete='one-time-code'
        inputMode='numeric'
        keyboardAppearance={keyboardAppearance}
        value={code}
        onChangeText={(text) => onChange(parseCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 66,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: colors.surface
  },
  focusedCell: { borderWidth: 2, borderColor: colors.text },
  invalidCell: { borderWidth: 2, borderColor: colors.danger },
  verifyingCell: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' }
})
