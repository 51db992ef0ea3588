import { ApiError } from '@/api/apiError';

import type { AppServices } from '../appServices';
import { listVisibleSessions } from '../sessions/sessionRepository';
import { listTrackPoints } from '../sessions/trackPointRepository';
import { createExportFileName } from './fileName';
import { buildGpxDocument, buildGpxTrack } from './gpx';

export interface SessionArchive {
  /** Null when there is no session to export. */
  uri: string | null;
  sessionCount: number;
  /** False if the server's list, or one of its tracks, could not be fetched. */
  isComplete: boolean;
}

/** Writes every session, oldest first, to one GPX file. Tracks that this phone lacks are fetched. */
export async function writeSessionArchive(
  { device, database, account, sessionDownloader }: AppServices,
  onProgress: (doneCount: number, totalCount: number) => void,
): Promise<SessionArchive> {
  let isComplete = true;
  let isServerAvailable = true;
  function recordFailure(error: unknown): void {
    if (!(error instanceof ApiError)) throw error;
    isComplete = false;
    // After an outage, each further request would only wait for its own timeout.
    isServerAvailable = error.isRefusal;
  }

  await sessionDownloader.refreshSessions(0).catch(recordFailure);
  const sessions = (await listVisibleSessions(database, account.getUserId())).reverse();
  const trackElements: string[] = [];
  for (const [index, session] of sessions.entries()) {
    onProgress(index, sessions.length);
    if (session.needsDownload && isServerAvailable) {
      await sessionDownloader.downloadDetail(session.id).catch(recordFailure);
    }
    const points = await listTrackPoints(database, session);
    if (points.length > 0) trackElements.push(buildGpxTrack(session, points));
  }

  const sessionCount = trackElements.length;
  if (sessionCount === 0) return { uri: null, sessionCount, isComplete };
  const fileName = createExportFileName('all sessions', device.clock.getTimeMs(), 'gpx');
  const uri = await device.files.writeTemporaryFile(fileName, buildGpxDocument(trackElements));
  return { uri, sessionCount, isComplete };
}
