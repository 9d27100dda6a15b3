export { FilteredJobsScreen as default } from '@/components/screens/Office/FilteredJobsScreen';
