export { MapScreen as default } from '@/components/screens/Map/MapScreen';
