export { SetlistScreen as default } from '@/features/setlists/SetlistScreen';
