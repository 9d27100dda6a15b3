export { ViolationScreen as default } from '@/components/screens/Violation/ViolationScreen';
