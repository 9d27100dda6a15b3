export { SetPasswordScreen as default } from '@/components/screens/Login/SetPasswordScreen';
