export { LibraryScreen as default } from '@/templates/LibraryScreen';
