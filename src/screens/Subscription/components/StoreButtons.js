import { Button, ButtonRow } from '../../../components/ui/index.js'
import { useStoreActions } from '../useStoreActions.js'

export function StoreButtons ({ isActive, isDisabled }) {
  const { purchaseMutation, restoreMutation, manageMutation } = useStoreActions()
  const getButtonProps = (mutation) => ({ isDisabled, isLoading: mutation.isPending, onPress: () => mutation.mutate() })
  const restoreButton = <Button label='Restore' variant='secondary' isCompact {...getButtonProps(restoreMutation)} />

  if (isActive) {
    return (
      <>
        <Button label='Manage' icon='open-outline' {...getButtonProps(manageMutation)} />
        {restoreButton}
      </>
    )
  }

  return (
    <>
      <Button label='Subscribe' {...getButtonProps(purchaseMutation)} />
      <ButtonRow>
        {restoreButton}
        <Button label='Manage' variant='secondary' isCompact {...getButtonProps(manageMutation)} />
      </ButtonRow>
    </>
  )
}
