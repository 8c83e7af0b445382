import { useEffect, useRef } from 'react'
import { ScrollView } from 'react-native'
import { KeyboardEvents } from 'react-native-keyboard-controller'

/** Scrolls to the end when the keyboard shrinks the sheet, since a sheet's field comes last. */
export function SheetScrollView (scrollViewProps) {
  const scrollViewRef = useRef(null)

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd())
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps='handled'
      {...scrollViewProps}
    />
  )
}
