export { OpenViolationsScreen as default } from '@/components/screens/Office/OpenViolationsScreen';
