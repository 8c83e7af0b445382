import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js'
import { spacing } from '../../theme/index.js'
import { getErrorText } from '../../utils/errorMessages.js'
import { Button, Card, FieldError, IconButton, Text } from '../ui/index.js'
import { convertToPng, getLogoSizeError, LOGO_SIZE_LIMIT_TEXT, pickImage } from './logoImage.js'
import { LogoPreview } from './LogoPreview.js'

function PickButton ({ hasLogo, isDisabled, onPress }) {
  const isNarrowWindow = useIsNarrowWindow()
  const label = hasLogo ? 'Change' : 'Add'
  const buttonProps = { 'aria-label': `${label} logo`, disabled: isDisabled, onPress }

  return isNarrowWindow
    ? <IconButton icon={hasLogo ? 'create-outline' : 'add'} {...buttonProps} />
    : <Button label={label} variant='secondary' isCompact {...buttonProps} />
}

/** `logo` is null, `{ uri }` for the saved logo, or `{ uri, bytes }` for a newly picked one. */
export function LogoField ({ logo, onChange }) {
  const [errorMessage, setErrorMessage] = useState(null)
  const pickMutation = useMutation({
    mutationFn: pickLogo,
    onError: () => setErrorMessage(getErrorText('unsupported_image'))
  })

  async function pickLogo () {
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
        <PickButton hasLogo={Boolean(logo)} isDisabled={pickMutation.isPending} onPress={() => pickMutation.mutate()} />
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
