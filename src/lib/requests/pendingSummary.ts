import type { PendingRequest } from './requestQueue';

const LABELS_BY_KIND: Record<string, string> = {
  update_settings: 'settings',
  set_rider_status: 'your status',
  end_live: 'the end of live tracking',
  upload_session: 'session uploads',
  upload_photo: 'photos',
  edit_session: 'session edits',
  delete_session: 'deletions',
  delete_photo: 'deletions',
};

/** "Settings, your status", in the order in which they were made. */
export function summarizePendingRequests(requests: readonly PendingRequest[]): string {
  const summary = [...new Set(requests.map(({ kind }) => LABELS_BY_KIND[kind]))].join(', ');
  return summary.charAt(0).toUpperCase() + summary.slice(1);
}
