import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '../../theme/index.js'
import { getErrorText } from '../../utils/errorMessages.js'
import { Button, Card, FieldError, IconButton, Text } from '../ui/index.js'
import { convertToPng, getLogoSizeError, LOGO_SIZE_LIMIT_TEXT, pickImage } from './logoImage.js'
import { LogoPreview } from './LogoPreview.js'

// In a narrower window, or under larger text, a labelled button leaves no width for the description.
const MIN_LABELLED_BUTTON_WINDOW_WIDTH = 360

function PickButton ({ hasLogo, isDisabled, onPress }) {
  const { width, fontScale } = useWindowDimensions()
  const label = hasLogo ? 'Change' : 'Add'
  const buttonProps = { 'aria-label': `${label} logo`, disabled: isDisabled, onPress }

  return width / fontScale < MIN_LABELLED_BUTTON_WINDOW_WIDTH
    ? <IconButton icon={hasLogo ? 'pencil' : 'add'} {...buttonProps} />
    : <Button label={label} variant='secondary' isCompact {...buttonProps} />
}

/** `logo` is null, `{ uri }` for the saved logo, or `{ uri, bytes }` for a newly picked one. */
export function LogoField ({ logo, onChange }) {
  const [errorMessage, setErrorMessage] = useState(null)
  const selection = useMutation({
    mutationFn: selectLogo,
    onError: () => setErrorMessage(getErrorText('unsupported_image'))
  })

  async function selectLogo () {
    const asset = await pickImage()
    if (!asset) return
    const sizeError = getLogoSizeError(asset)
    if (sizeError) setErrorMessage(sizeError)
    else updateLogo(await convertToPng(asset))
  }

  function updateLogo (nextLogo) {
    setErrorMessage(null)
    onChange(nextLogo)
  }

  return (
    <View style={styles.field}>
      <Card style={styles.card}>
        <LogoPreview logo={logo} onRemove={() => updateLogo(null)} />
        <View style={styles.description}>
          <Text variant='bodyStrong'>Logo <Text color='textSecondary'>(optional)</Text></Text>
          <Text variant='subhead' color='textSecondary'>PNG or JPG, up to {LOGO_SIZE_LIMIT_TEXT}</Text>
        </View>
        <PickButton hasLogo={Boolean(logo)} isDisabled={selection.isPending} onPress={() => selection.mutate()} />
      </Card>
      <FieldError message={errorMessage} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.labelGap },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  description: { flex: 1 }
})
