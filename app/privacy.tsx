export { PrivacyScreen as default } from '@/templates/PrivacyScreen';
