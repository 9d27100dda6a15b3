export { ScreenStack as default } from '@/components/App/ScreenStack';

export const unstable_settings = { anchor: 'sign-in' };
