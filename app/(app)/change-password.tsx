export { ChangePasswordScreen as default } from '@/components/screens/Profile/ChangePasswordScreen';
