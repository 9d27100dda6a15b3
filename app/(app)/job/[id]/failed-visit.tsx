export { FailedVisitScreen as default } from '@/components/screens/Jobs/FailedVisitScreen';
