export { SiteEditorScreen as default } from '@/components/screens/Sites/SiteEditorScreen';
