const FRAME_STYLE = { flex: 1, width: '100%', border: 0 }

/** The browser itself opens the frame's call, email and download links. */
export function WebView ({ source, accessibilityLabel, onLoad }) {
  return <iframe src={source.uri} title={accessibilityLabel} allow='fullscreen' style={FRAME_STYLE} onLoad={onLoad} />
}
