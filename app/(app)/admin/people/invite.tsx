export { InviteScreen as default } from '@/components/screens/Admin/InviteScreen';
