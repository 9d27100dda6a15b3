export { ProfileScreen as default } from '@/components/screens/Profile/ProfileScreen';
