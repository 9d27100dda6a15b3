export { ReviewScreen as default } from '@/components/screens/Review/ReviewScreen';
