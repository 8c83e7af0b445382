import { appearanceAtom } from '../state.js'
import { logError } from '../utils/logError.js'

const SETTING_KEY = 'appearance'

/** Restores appearanceAtom and saves each later change. */
export async function persistAppearance (store, settings) {
  const savedAppearance = await settings.getValue(SETTING_KEY)
  if (savedAppearance) store.set(appearanceAtom, savedAppearance)
  store.sub(appearanceAtom, () => settings.setValue(SETTING_KEY, store.get(appearanceAtom)).catch(logError))
}
