export { OrganizationScreen as default } from '@/components/screens/Admin/OrganizationScreen';
