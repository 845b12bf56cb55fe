export { HomeScreen as default } from '@/templates/HomeScreen';
