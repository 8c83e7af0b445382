import { formatPhoneNumber } from '@sitereel/contract'
import { router } from 'expo-router'
import { useWindowDimensions } from 'react-native'
import { Avatar, Badge, FieldError, ListRow } from '../../../components/ui/index.js'
import { getErrorText } from '../../../utils/errorMessages.js'

// On a narrower screen the badge would break the address; the section title says the same.
const MIN_WIDTH_FOR_BADGE = 360

export function RecipientRow ({ recipient: { id, name, email, phone, isDefault, syncError } }) {
  const { width, fontScale } = useWindowDimensions()
  const hasBadge = isDefault && width / fontScale >= MIN_WIDTH_FOR_BADGE

  return (
    <ListRow
      title={name}
      subtitle={[email, phone && formatPhoneNumber(phone)]}
      leading={<Avatar name={name} variant={isDefault ? 'brand' : 'muted'} />}
      trailing={hasBadge && <Badge tone='accent' icon='star' label='Default' />}
      hasChevron
      onPress={() => router.push(`/recipient/${id}`)}
    >
      {syncError && <FieldError message={getErrorText(syncError)} />}
    </ListRow>
  )
}
