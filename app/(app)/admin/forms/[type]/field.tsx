export { FieldEditorScreen as default } from '@/components/screens/Templates/FieldEditorScreen';
