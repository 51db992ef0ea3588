import { Banner } from '@/components/common/Banner';

export function RiderOfflineBanner() {
  return <Banner message="Rider offline – last known position." />;
}
