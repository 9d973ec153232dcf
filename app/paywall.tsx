export { PaywallScreen as default } from '@/screens/paywall/PaywallScreen';
