export { PedalTestScreen as default } from '@/features/settings/PedalTestScreen';
