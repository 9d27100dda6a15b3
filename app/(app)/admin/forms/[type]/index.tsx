export { TemplateScreen as default } from '@/components/screens/Templates/TemplateScreen';
