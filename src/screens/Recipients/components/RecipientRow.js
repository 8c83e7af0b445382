import { formatPhoneNumber } from '@sitereel/contract'
import { router } from 'expo-router'
import { Avatar, Badge, FieldError, ListRow } from '../../../components/ui/index.js'
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow.js'
import { getErrorText } from '../../../utils/errorMessages.js'

export function RecipientRow ({ recipient: { id, name, email, phone, isDefault, syncError } }) {
  const isNarrowWindow = useIsNarrowWindow()
  // The section title also says who is a default recipient.
  const hasBadge = isDefault && !isNarrowWindow

  return (
    <ListRow
      title={name}
      subtitle={[email, phone && formatPhoneNumber(phone)]}
      leading={<Avatar name={name} variant={isDefault ? 'brand' : 'muted'} />}
      badge={hasBadge && <Badge tone='accent' icon='star' label='Default' />}
      hasChevron
      onPress={() => router.navigate(`/recipient/${id}`)}
    >
      {syncError && <FieldError message={getErrorText(syncError)} />}
    </ListRow>
  )
}
