export { AuditScreen as default } from '@/components/screens/Audit/AuditScreen';
