import { useEffect, useEffectEvent } from 'react'

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 }

/** The browser itself opens the frame's call, email and download links. */
export function WebView ({ source, accessibilityLabel, onLoad, onError }) {
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    // An iframe has no error event, so a request of its own detects an unreachable page.
    fetch(source.uri, { method: 'HEAD', mode: 'no-cors' }).catch((error) => reportError(error))
  }, [source.uri])

  return <iframe src={source.uri} title={accessibilityLabel} allow='fullscreen' style={FRAME_STYLE} onLoad={onLoad} />
}
