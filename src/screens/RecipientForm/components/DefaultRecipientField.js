import { useController } from 'react-hook-form'
import { Card, IconDisc, ListRow, Switch } from '../../../components/ui/index.js'

export function DefaultRecipientField ({ control }) {
  const { field: { value, onChange } } = useController({ control, name: 'isDefault' })

  return (
    <Card>
      <ListRow
        title='Default recipient'
        subtitle='Preselected on Capture'
        leading={<IconDisc icon='star' />}
        trailing={<Switch aria-label='Default recipient' value={value} onValueChange={onChange} />}
      />
    </Card>
  )
}
