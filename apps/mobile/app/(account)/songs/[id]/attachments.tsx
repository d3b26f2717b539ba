export { AttachmentsScreen as default } from '@/features/attachments/AttachmentsScreen';
