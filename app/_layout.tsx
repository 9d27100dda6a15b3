export { RootLayout as default } from '@/components/App/RootLayout';
