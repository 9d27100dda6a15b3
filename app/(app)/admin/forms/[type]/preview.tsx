export { TemplatePreviewScreen as default } from '@/components/screens/Templates/TemplatePreviewScreen';
