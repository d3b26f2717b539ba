export { FontSizeScreen as default } from '@/features/settings/FontSizeScreen';
