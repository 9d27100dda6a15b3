export { OverviewScreen as default } from '@/components/screens/Office/OverviewScreen';
