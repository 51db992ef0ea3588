import type { UpdateMeRequest } from '@/api/generated';

import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useSettings() {
  const services = useServices();
  const showToast = useToast();
  const settings = useAppSelector((state) => state.services.settings);

  function updateSettings(changes: UpdateMeRequest): void {
    services.settings.update(changes).catch((error: unknown) => {
      services.reportFailure(error);
      showToast('Couldn’t save the setting. Is this phone’s storage full?', 'danger');
    });
  }

  return { settings, updateSettings };
}
