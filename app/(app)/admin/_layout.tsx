export { ScreenStack as default } from '@/components/App/ScreenStack';
