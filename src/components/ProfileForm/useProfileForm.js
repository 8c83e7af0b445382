import { zodResolver } from '@hookform/resolvers/zod'
import { profileSchema } from '@sitereel/contract'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useAuth } from '../../hooks/useAuth.js'
import { useSession } from '../../hooks/useSession.js'
import { useUser } from '../../hooks/useUser.js'
import { showErrorToast } from '../../utils/toast.js'

function getDefaultValues ({ name, phone, email, companyName }) {
  return { name, phone: phone ?? '', email: email ?? '', companyName: companyName ?? '' }
}

/** Holds the edited profile and logo. Nothing reaches the server before `handleSave`. */
export function useProfileForm ({ onSaved } = {}) {
  const user = useUser()
  const { api } = useSession()
  const { saveUser } = useAuth()
  // Null while the logo is unchanged. `{ logo: null }` is a removal.
  const [logoChange, setLogoChange] = useState(null)
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    defaultValues: getDefaultValues(user)
  })

  async function saveLogo (logo) {
    await saveUser(logo ? await api.account.uploadLogo(logo.bytes) : await api.account.deleteLogo())
    setLogoChange(null)
  }

  const handleSave = handleSubmit(async (profile) => {
    try {
      // The logo goes first, because a complete profile ends onboarding.
      if (logoChange) await saveLogo(logoChange.logo)
      await saveUser(await api.account.updateProfile(profile))
      onSaved?.()
    } catch (error) {
      showErrorToast(error)
    }
  })

  const savedLogo = user.logoUrl && { uri: user.logoUrl }

  return {
    control,
    setFocus,
    handleSave,
    logo: logoChange ? logoChange.logo : savedLogo,
    setLogo: (logo) => setLogoChange({ logo }),
    hasChanges: formState.isDirty || logoChange !== null,
    isSaving: formState.isSubmitting
  }
}
