export { SectionEditorScreen as default } from '@/components/screens/Templates/SectionEditorScreen';
