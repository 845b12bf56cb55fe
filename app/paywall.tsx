export { PaywallScreen as default } from '@/templates/PaywallScreen';
