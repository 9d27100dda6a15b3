export { PeopleScreen as default } from '@/components/screens/Admin/PeopleScreen';
