export { SharedPageScreen as default } from '@/features/share/SharedPageScreen';
