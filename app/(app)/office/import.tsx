export { ImportScreen as default } from '@/components/screens/Import/ImportScreen';
