export { UnknownRouteScreen as default } from '@/components/screens/Error/UnknownRouteScreen';
