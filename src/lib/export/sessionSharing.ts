import { format } from 'date-fns/format';

import { METRICS } from '@/constants/metrics';
import { SPORTS } from '@/constants/sports';
import type { DeviceServices } from '@/device/deviceServices';
import type { TrackPoint } from '@/utils/trackPoint';
import { joinMeasurement, type UnitPreferences } from '@/utils/units';

import { formatSessionMetric, getSessionValues, SESSION_METRICS } from '../analysis/sessionMetrics';
import type { LocalSession } from '../sessions/localSession';
import { createExportFileName } from './fileName';
import { buildGpxDocument, buildGpxTrack, GPX_MIME_TYPE } from './gpx';

type SharingDevice = Pick<DeviceServices, 'files' | 'sharing'>;

export interface SharedSession {
  session: LocalSession;
  points: readonly TrackPoint[];
}

/** "Kite · 12 June 2026". */
export function formatSessionByline({ sport, startedAtMs }: LocalSession): string {
  return `${SPORTS[sport].label} · ${format(startedAtMs, 'd MMMM yyyy')}`;
}

function formatSessionSummary(session: LocalSession, preferences: UnitPreferences): string {
  const values = getSessionValues(session);
  const valueLines = SESSION_METRICS.filter((metric) => values[metric] !== null).map(
    (metric) =>
      `${METRICS[metric].label}: ${joinMeasurement(formatSessionMetric(metric, values, preferences))}`,
  );
  return [
    session.title,
    formatSessionByline(session),
    '',
    ...valueLines,
    '',
    'Recorded with Gustline',
  ].join('\n');
}

function writeGpxFile(
  { files }: SharingDevice,
  { session, points }: SharedSession,
): Promise<string> {
  const fileName = createExportFileName(session.title, session.startedAtMs, 'gpx');
  return files.writeTemporaryFile(fileName, buildGpxDocument([buildGpxTrack(session, points)]));
}

export async function shareGpx(device: SharingDevice, shared: SharedSession): Promise<void> {
  await device.sharing.shareFile(await writeGpxFile(device, shared), GPX_MIME_TYPE);
}

export function shareCard({ sharing }: SharingDevice, cardUri: string): Promise<void> {
  return sharing.shareFile(cardUri, 'image/png');
}

/** Without a mail account, the share sheet gets the card: it takes only one file and no text. */
export async function mailSession(
  device: SharingDevice,
  shared: SharedSession,
  cardUri: string,
  preferences: UnitPreferences,
): Promise<void> {
  if (!(await device.sharing.canComposeMail())) return shareCard(device, cardUri);
  const gpxUris = shared.points.length > 0 ? [await writeGpxFile(device, shared)] : [];
  await device.sharing.composeMail({
    subject: `${shared.session.title} on Gustline`,
    body: formatSessionSummary(shared.session, preferences),
    attachmentUris: [cardUri, ...gpxUris],
  });
}
