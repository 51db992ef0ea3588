export { LiveListScreen as default } from '@/components/live/LiveListScreen';
