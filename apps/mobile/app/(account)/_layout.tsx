export { AccountLayout as default } from '@/features/navigation/AccountLayout';

export const unstable_settings = { anchor: '(tabs)' };
