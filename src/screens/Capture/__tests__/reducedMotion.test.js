import { screen } from '@testing-library/react-native'
import { renderComponent } from '../../../../test-support/renderComponent.js'
import { RecordingBadge } from '../components/RecordingBadge.js'

async function renderRecordingDot ({ isMotionReduced }) {
  jest.spyOn(require('react-native-reanimated'), 'useReducedMotion').mockReturnValue(isMotionReduced)
  await renderComponent(<RecordingBadge label='LIVE' />)
  return screen.getByText('LIVE').parent.children[0]
}

test('the recording dot pulses', async () => {
  const dot = await renderRecordingDot({ isMotionReduced: false })

  expect(dot).toHaveStyle({ animationIterationCount: 'infinite' })
})

test('the recording dot does not pulse with Reduce Motion', async () => {
  const dot = await renderRecordingDot({ isMotionReduced: true })

  expect(dot).not.toHaveStyle({ animationIterationCount: 'infinite' })
})
