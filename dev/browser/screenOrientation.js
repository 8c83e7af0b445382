/** A browser window cannot be locked. Widen it to see the landscape layout. */
export const screenOrientation = {
  async allowRotation () {},
  async lockPortrait () {},
  async lockCurrentOrientation () {},
  addRotationListener: () => () => {}
}
