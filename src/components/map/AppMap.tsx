import type { MapViewProps } from '@/device/mapView';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

/** The device's map in the current theme. It fills its parent. */
export function AppMap(props: Omit<MapViewProps, 'theme'>) {
  const { MapView } = useServices().device;
  return <MapView {...props} theme={useTheme()} />;
}
