export { ExportScreen as default } from '@/components/screens/Office/ExportScreen';
