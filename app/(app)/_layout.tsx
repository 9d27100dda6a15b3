export { SignedInLayout as default } from '@/components/App/SignedInLayout';

export const unstable_settings = { anchor: '(tabs)' };
