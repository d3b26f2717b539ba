export { JoinScreen as default } from '@/features/band/invites/JoinScreen';
