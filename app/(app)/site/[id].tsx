export { SiteDetailScreen as default } from '@/components/screens/SiteDetail/SiteDetailScreen';
