import { StyleSheet, View } from 'react-native'
import { useIsContactMissing } from '../../hooks/useIsContactMissing.js'
import { spacing } from '../../theme/index.js'
import { getNextFieldProps } from '../../utils/getNextFieldProps.js'
import { FormEmailField, FormPhoneField, FormTextField, Icon, Text } from '../ui/index.js'
import { LogoField } from './LogoField.js'

/** `form` is the result of useProfileForm. */
export function ProfileFields ({ form: { control, setFocus, logo, setLogo } }) {
  const isContactMissing = useIsContactMissing(control)

  return (
    <View style={styles.fields}>
      <LogoField logo={logo} onChange={setLogo} />
      <FormTextField
        control={control}
        name='name'
        label='Your name'
        autoCapitalize='words'
        autoComplete='name'
        {...getNextFieldProps(setFocus, 'phone')}
      />
      <FormPhoneField
        control={control}
        name='phone'
        label='Phone'
        autoComplete='tel'
        isInvalid={isContactMissing}
        rules={{ deps: 'email' }}
        {...getNextFieldProps(setFocus, 'email')}
      />
      <FormEmailField
        control={control}
        name='email'
        label='Email'
        autoComplete='email'
        {...getNextFieldProps(setFocus, 'companyName')}
      />
      <FormTextField
        control={control}
        name='companyName'
        label='Company'
        isOptional
        autoCapitalize='words'
        autoComplete='organization'
        enterKeyHint='done'
      />
      <View style={styles.hint}>
        <Icon name='information-circle-outline' size={18} color='textSecondary' style={styles.hintIcon} />
        <Text variant='subhead' color='textSecondary' style={styles.hintText}>
          You need a name and a phone number or email.
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  hint: { flexDirection: 'row', gap: spacing.labelGap },
  hintIcon: { marginTop: 1 },
  hintText: { flex: 1 }
})
