export { FollowerScreen as default } from '@/features/follow/follower/FollowerScreen';
