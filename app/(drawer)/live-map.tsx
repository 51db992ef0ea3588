export { LiveMapScreen as default } from '@/components/live/LiveMapScreen';
