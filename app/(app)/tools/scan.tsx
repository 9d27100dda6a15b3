export { ScanToolScreen as default } from '@/components/screens/Scan/ScanToolScreen';
