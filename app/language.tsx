export { LanguageScreen as default } from '@/templates/LanguageScreen';
