export { NotFoundScreen as default } from '@/templates/NotFoundScreen';
