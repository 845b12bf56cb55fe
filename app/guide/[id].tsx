export { FormGuideScreen as default } from '@/templates/FormGuideScreen';
