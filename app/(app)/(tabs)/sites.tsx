export { SitesScreen as default } from '@/components/screens/Sites/SitesScreen';
