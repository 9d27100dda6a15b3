export { ReassignScreen as default } from '@/components/screens/Assign/ReassignScreen';
