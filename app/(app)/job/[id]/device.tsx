export { NewDeviceScreen as default } from '@/components/screens/Wifi/NewDeviceScreen';
