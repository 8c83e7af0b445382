import { Button, ButtonRow } from '../../../components/ui/index.js'
import { useStoreActions } from '../useStoreActions.js'

function StoreButton ({ mutation, ...buttonProps }) {
  return <Button isLoading={mutation.isPending} onPress={() => mutation.mutate()} {...buttonProps} />
}

export function StoreButtons ({ isActive, isDisabled }) {
  const { purchaseMutation, restoreMutation, manageMutation } = useStoreActions()
  const restoreButton = (
    <StoreButton label='Restore' variant='secondary' isCompact isDisabled={isDisabled} mutation={restoreMutation} />
  )

  if (isActive) {
    return (
      <>
        <StoreButton label='Manage' icon='open-outline' isDisabled={isDisabled} mutation={manageMutation} />
        {restoreButton}
      </>
    )
  }

  return (
    <>
      <StoreButton label='Subscribe' isDisabled={isDisabled} mutation={purchaseMutation} />
      <ButtonRow>
        {restoreButton}
        <StoreButton label='Manage' variant='secondary' isCompact isDisabled={isDisabled} mutation={manageMutation} />
      </ButtonRow>
    </>
  )
}
