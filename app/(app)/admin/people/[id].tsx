export { PersonScreen as default } from '@/components/screens/Admin/PersonScreen';
