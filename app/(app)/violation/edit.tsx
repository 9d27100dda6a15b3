export { ViolationEditorScreen as default } from '@/components/screens/Violation/ViolationEditorScreen';
