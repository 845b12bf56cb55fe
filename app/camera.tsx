export { CameraScreen as default } from '@/templates/CameraScreen';
