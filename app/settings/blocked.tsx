export { BlockedRidersScreen as default } from '@/components/friends/BlockedRidersScreen';
