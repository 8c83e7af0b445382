import { formatPhoneNumber } from '@sitereel/contract'
import { router } from 'expo-router'
import { CompanyLogo } from '../../../components/CompanyLogo/index.js'
import { Avatar, Card, ListRow } from '../../../components/ui/index.js'
import { useUser } from '../../../hooks/useUser.js'

const openProfile = () => router.navigate('/profile')

export function ProfileCard () {
  const { name, email, phone, companyName, logoUrl } = useUser()

  return (
    <Card hasDividers>
      <ListRow
        title={name}
        subtitle={[email, phone && formatPhoneNumber(phone)]}
        leading={<Avatar name={name} size={56} variant='brand' />}
        hasChevron
        onPress={openProfile}
      />
      <ListRow
        title={companyName ?? 'Add your company'}
        subtitle='Logo and name on your reports'
        leading={<CompanyLogo uri={logoUrl} />}
        hasChevron
        onPress={openProfile}
      />
    </Card>
  )
}
