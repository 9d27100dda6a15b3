export { InboxScreen as default } from '@/components/screens/Inbox/InboxScreen';
