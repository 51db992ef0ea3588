import { useEffect } from 'react';

import type { Unsubscribe } from '@/device/deviceServices';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

const POLL_INTERVAL_MS = 5000;

/** In the foreground, polls the battery and shows its warnings. Locked, the location task polls. */
export function BatteryWatcher() {
  const { batteryMonitor, device, runDetached } = useServices();
  const showToast = useToast();
  const isForeground = useAppSelector((state) => state.services.isForeground);
  const message = useAppSelector((state) => state.services.batteryToast);

  useEffect(() => {
    if (!isForeground) return;
    let cancelPoll: Unsubscribe;
    const pollLevel = () => {
      runDetached(batteryMonitor.checkLevel());
      cancelPoll = device.clock.schedule(pollLevel, POLL_INTERVAL_MS);
    };
    pollLevel();
    return () => cancelPoll();
  }, [batteryMonitor, device, isForeground, runDetached]);

  useEffect(() => {
    if (!isForeground || message === null) return;
    showToast(message, 'warning');
    device.system.playHaptic('warning');
    batteryMonitor.pendingToast.set(null);
  }, [batteryMonitor, device, isForeground, message, showToast]);

  return null;
}
