export { OnboardingScreen as default } from '../src/screens/Onboarding/index.js'
