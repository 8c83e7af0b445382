/** In milliseconds. With Reduce Motion on, a fade of `reducedMotion` replaces any movement. */
export const durations = {
  press: 90,
  selection: 160,
  stateChange: 200,
  shake: 240,
  progress: 250,
  enter: 260,
  exit: 180,
  reducedMotion: 120
}
