export { TrashScreen as default } from '@/features/library/TrashScreen';
