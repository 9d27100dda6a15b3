export { InstallScreen as default } from '@/components/screens/Wifi/InstallScreen';
