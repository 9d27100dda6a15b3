export { CameraScreen as default } from '@/components/screens/Camera/CameraScreen';
