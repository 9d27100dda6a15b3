export { AuditScanScreen as default } from '@/components/screens/Audit/AuditScanScreen';
