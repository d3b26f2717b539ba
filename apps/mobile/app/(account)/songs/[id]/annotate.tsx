export { AnnotateScreen as default } from '@/features/annotations/AnnotateScreen';
