import { Stack } from 'expo-router'
import { InterruptedRecordingSheet } from '../components/InterruptedRecordingSheet/index.js'
import { useStackOptions } from './useStackOptions.js'

export function MainLayout () {
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <InterruptedRecordingSheet />
    </>
  )
}
