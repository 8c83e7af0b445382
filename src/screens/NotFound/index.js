import { Button, EmptyState, Screen } from '../../components/ui/index.js'
import { navigateBack } from '../../utils/navigateBack.js'

export function NotFoundScreen () {
  return (
    <Screen>
      <EmptyState
        icon='compass-outline'
        title='This link leads nowhere'
        message='It may be mistyped, or from another version of Sitereel.'
      >
        <Button label='Back to Sitereel' onPress={navigateBack} />
      </EmptyState>
    </Screen>
  )
}
