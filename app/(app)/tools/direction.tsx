export { DirectionScreen as default } from '@/components/screens/Direction/DirectionScreen';
