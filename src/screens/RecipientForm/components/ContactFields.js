import { FormEmailField, FormPhoneField, FormTextField } from '../../../components/ui/index.js'
import { useIsContactMissing } from '../../../hooks/useIsContactMissing.js'
import { getNextFieldProps } from '../../../utils/getNextFieldProps.js'

/** Autofill is off, since it would offer the user's own details. */
export function ContactFields ({ control, setFocus }) {
  const isContactMissing = useIsContactMissing(control)

  return (
    <>
      <FormTextField
        control={control}
        name='name'
        label='Name'
        autoCapitalize='words'
        autoComplete='off'
        {...getNextFieldProps(setFocus, 'email')}
      />
      <FormEmailField
        control={control}
        name='email'
        label='Email'
        autoComplete='off'
        {...getNextFieldProps(setFocus, 'phone')}
      />
      <FormPhoneField
        control={control}
        name='phone'
        label='Mobile number'
        autoComplete='off'
        isInvalid={isContactMissing}
        rules={{ deps: 'email' }}
      />
    </>
  )
}
