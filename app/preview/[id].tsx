export { PreviewScreen as default } from '@/templates/PreviewScreen';
