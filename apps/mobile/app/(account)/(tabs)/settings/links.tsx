export { ShareLinksScreen as default } from '@/features/share/ShareLinksScreen';
