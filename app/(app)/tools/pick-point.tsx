export { PointPickerScreen as default } from '@/components/screens/Map/PointPickerScreen';
