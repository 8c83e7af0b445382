export { SubscriptionScreen as default } from '../../src/screens/Subscription/index.js'
