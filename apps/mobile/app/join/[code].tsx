export { InviteLinkScreen as default } from '@/features/band/invites/InviteLinkScreen';
