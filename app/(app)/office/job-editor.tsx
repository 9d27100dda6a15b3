export { JobEditorScreen as default } from '@/components/screens/Jobs/JobEditorScreen';
