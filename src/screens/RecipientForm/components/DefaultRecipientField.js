import { useController } from 'react-hook-form'
import { Card, IconDisc, ListRow, Switch } from '../../../components/ui/index.js'
import { playSelectionHaptic } from '../../../utils/haptics.js'

export function DefaultRecipientField ({ control }) {
  const { field: { value, onChange } } = useController({ control, name: 'isDefault' })

  function toggleValue () {
    playSelectionHaptic()
    onChange(!value)
  }

  return (
    <Card>
      <ListRow
        title='Default recipient'
        subtitle='Preselected on Capture'
        leading={<IconDisc icon='star' />}
        trailing={<Switch isOn={value} />}
        role='switch'
        aria-label='Default recipient'
        aria-checked={value}
        onPress={toggleValue}
      />
    </Card>
  )
}
