export { NotificationScreen as default } from '@/components/screens/Inbox/NotificationScreen';
