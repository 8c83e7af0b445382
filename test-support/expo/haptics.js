export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' }
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' }

export const fakeHaptics = {
  events: [],
  reset () {
    this.events = []
  }
}

export async function impactAsync (style) {
  fakeHaptics.events.push(`impact:${style}`)
}

export async function notificationAsync (type) {
  fakeHaptics.events.push(`notification:${type}`)
}

export async function selectionAsync () {
  fakeHaptics.events.push('selection')
}
