export { TemplateListScreen as default } from '@/components/screens/Templates/TemplateListScreen';
