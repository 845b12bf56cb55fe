export { SourcePickerScreen as default } from '@/templates/SourcePickerScreen';
