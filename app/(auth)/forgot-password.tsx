export { ForgotPasswordScreen as default } from '@/components/screens/Login/ForgotPasswordScreen';
