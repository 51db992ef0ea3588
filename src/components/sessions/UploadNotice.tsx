import { useAppSelector } from '@/hooks/useAppStore';
import type { LocalSession } from '@/lib/sessions/localSession';
import { getSessionResource } from '@/lib/sessions/sessionContext';
import { describeUploadError } from '@/lib/upload/uploadMessages';

import { Banner } from '../common/Banner';

/** Says why an upload has failed, or what is waiting for a connection. */
export function UploadNotice({ session }: { session: LocalSession }) {
  const { id, status, isOnServer, uploadErrorCode } = session;
  const isOnline = useAppSelector((state) => state.services.isOnline);
  const hasPendingChange = useAppSelector(({ services }) =>
    services.pendingRequests.some(({ resource }) => resource === getSessionResource(id)),
  );

  if (status === 'failed') {
    return (
      <Banner
        tone="danger"
        title={isOnServer ? undefined : 'Not uploaded'}
        message={describeUploadError(uploadErrorCode)}
      />
    );
  }
  if (isOnline || (status !== 'uploading' && !hasPendingChange)) return null;
  const subject = status === 'uploading' ? 'the upload continues' : 'your changes are sent';
  return (
    <Banner
      icon="cloud-offline-outline"
      title="No connection"
      message={`${subject} when you’re back online`}
    />
  );
}
