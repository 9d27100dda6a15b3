export { JobsScreen as default } from '@/components/screens/Jobs/JobsScreen';
