import { useEffect, useState } from 'react'
import { useController } from 'react-hook-form'
import MaskInput from 'react-native-mask-input'
import { TextField } from '../TextField.js'
import { getDeviceCountryCodes } from './countries.js'
import { CountryButton } from './CountryButton.js'
import { formatEntry, getInternationalText } from './phoneEntry.js'

// Number formats differ by country, so the mask only filters characters and the parser does the rest.
// Letters pass, so that an 'O' typed for '0' stays visible and fails validation.
const PHONE_MASK = Array(32).fill(/[\p{Nd}A-Za-z+() .-]/u)

/** The form value is international text, or ''. Text that the form sets in national form is converted. */
export function FormPhoneField ({ control, name, rules, ...fieldProps }) {
  const { field: { ref, value, onChange, onBlur }, fieldState: { error } } = useController({ control, name, rules })
  const [typedEntry, setTypedEntry] = useState(() => ({ text: '', countryCode: getDeviceCountryCodes()[0] }))
  const isValueTyped = getInternationalText(typedEntry) === value
  const entry = isValueTyped ? typedEntry : formatEntry({ text: value, countryCode: typedEntry.countryCode })
  const internationalText = getInternationalText(entry)
  const formattedEntry = formatEntry(entry)

  useEffect(() => {
    if (value !== internationalText) onChange(internationalText)
  }, [value, internationalText, onChange])

  function updateEntry (nextEntry) {
    setTypedEntry(nextEntry)
    onChange(getInternationalText(nextEntry))
  }

  function handleBlur () {
    setTypedEntry(formattedEntry)
    onBlur()
  }

  return (
    <TextField
      ref={ref}
      Input={MaskInput}
      mask={PHONE_MASK}
      placeholder=''
      inputMode='tel'
      value={entry.text}
      error={error?.message}
      leading={
        <CountryButton
          countryCode={formattedEntry.countryCode}
          onChange={(countryCode) => updateEntry({ ...formattedEntry, countryCode })}
        />
      }
      onChangeText={(text) => updateEntry({ ...entry, text })}
      onBlur={handleBlur}
      {...fieldProps}
    />
  )
}
