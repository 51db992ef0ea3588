import { randomUUID } from 'node:crypto';

import { Recorder } from '@/lib/recording/recorder';
import { deleteSession } from '@/lib/sessions/sessionRepository';
import { Database } from '@/lib/storage/database';

import { FakeClock } from '../device/fakeClock';
import { FakeLocationService } from '../device/fakeLocationService';
import { FakeLifecycleService } from '../device/fakeSensors';
import { createSqlConnection } from '../device/sqlConnection';

/** The app's recorder on an in-memory database, with the clock stopped at `startTimeMs`. */
export function createStandaloneRecorder(startTimeMs: number) {
  const database = new Database(createSqlConnection);
  const recorder = new Recorder({
    database,
    deleteSession: (sessionId) => deleteSession(database, sessionId),
    device: {
      clock: new FakeClock(startTimeMs),
      location: new FakeLocationService(),
      lifecycle: new FakeLifecycleService(),
      system: { createUuid: randomUUID },
      crashReporter: {
        reportError: (error) => {
          throw error;
        },
      },
    },
  });
  return { recorder, database };
}
