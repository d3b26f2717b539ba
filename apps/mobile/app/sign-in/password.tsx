export { PasswordSignInScreen as default } from '@/features/auth/PasswordSignInScreen';
