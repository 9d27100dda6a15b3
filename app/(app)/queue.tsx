export { QueueScreen as default } from '@/components/screens/Queue/QueueScreen';
