export { ReviewQueueScreen as default } from '@/components/screens/Office/ReviewQueueScreen';
