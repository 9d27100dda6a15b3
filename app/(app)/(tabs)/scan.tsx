export { ScanTabScreen as default } from '@/components/screens/Scan/ScanTabScreen';
