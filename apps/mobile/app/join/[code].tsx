export { InviteLinkScreen as default } from '@/features/band/InviteLinkScreen';
