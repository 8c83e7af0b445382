import { useFormState, useWatch } from 'react-hook-form'

/** Whether validation found neither an email nor a phone number. The schemas report that error on `email`. */
export function useIsContactMissing (control) {
  const { errors } = useFormState({ control })
  const email = useWatch({ control, name: 'email' })
  return Boolean(errors.email) && email.trim() === ''
}
