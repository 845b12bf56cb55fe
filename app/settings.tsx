export { SettingsScreen as default } from '@/templates/SettingsScreen';
