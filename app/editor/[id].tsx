export { EditorScreen as default } from '@/templates/EditorScreen';
