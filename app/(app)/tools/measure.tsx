export { MeasureScreen as default } from '@/components/screens/Measure/MeasureScreen';
