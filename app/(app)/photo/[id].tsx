export { PhotoScreen as default } from '@/components/screens/Photo/PhotoScreen';
