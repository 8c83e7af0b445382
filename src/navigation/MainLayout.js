import { Stack } from 'expo-router'
import { InterruptedRecordingSheet } from '../components/InterruptedRecordingSheet/index.js'
import { SCREEN_OPTIONS } from './screenOptions.js'

export function MainLayout () {
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <InterruptedRecordingSheet />
    </>
  )
}
