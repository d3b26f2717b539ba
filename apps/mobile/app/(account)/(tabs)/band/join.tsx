export { JoinScreen as default } from '@/features/band/JoinScreen';
