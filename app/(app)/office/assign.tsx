export { AssignScreen as default } from '@/components/screens/Assign/AssignScreen';
