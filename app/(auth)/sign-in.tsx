export { SignInScreen as default } from '@/components/screens/Login/SignInScreen';
