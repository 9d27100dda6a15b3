export { WifiEditorScreen as default } from '@/components/screens/Wifi/WifiEditorScreen';
