export { SiteScanScreen as default } from '@/components/screens/Scan/SiteScanScreen';
