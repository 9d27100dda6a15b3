export { NearbySitesScreen as default } from '@/components/screens/Map/NearbySitesScreen';
