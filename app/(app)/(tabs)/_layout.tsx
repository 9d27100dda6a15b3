export { TabsLayout as default } from '@/components/App/TabsLayout';
