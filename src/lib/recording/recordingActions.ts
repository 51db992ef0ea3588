import type { AppServices } from '../appServices';

export async function startRecording(services: AppServices): Promise<void> {
  await services.ensureRestored();
  const { sport } = services.preferences.get();
  await services.recorder.startRecording(sport, services.account.getUserId());
}

/** The sport chip returns to the session's sport, which it could not change while interrupted. */
export async function continueRecording({ recorder, preferences }: AppServices): Promise<void> {
  const sport = recorder.state.get()?.session.sport;
  if (sport && sport !== preferences.get().sport) await preferences.update({ sport });
  await recorder.continueRecording();
}

// Live ends before the session does: a process that dies in between is left recording privately,
// and never with a published position that nothing would remove.

/** Returns the saved session's ID, or null if nothing was recording. */
export async function saveRecording(services: AppServices): Promise<string | null> {
  await services.livePublisher.disableLive().catch(services.reportFailure);
  await services.recorder.changeSport(services.preferences.get().sport);
  const sessionId = await services.recorder.saveRecording();
  if (sessionId) await services.sessionLibrary.packFinishedTracks([sessionId]);
  services.sessionLibrary.notifyChanged();
  return sessionId;
}

export async function discardRecording(services: AppServices): Promise<void> {
  await services.livePublisher.disableLive().catch(services.reportFailure);
  await services.recorder.discardRecording();
}
