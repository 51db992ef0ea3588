import { computeAgeS, getAssistanceStatus, isOffline, type Rider } from '@/lib/riders/rider';
import { formatAge } from '@/utils/duration';

import type { Tone } from './dom';
import type { FollowState } from './followState';

export interface Notice {
  tone: Tone;
  title: string;
  text: string;
}

/** SVG path data in a 24 × 24 box. */
const ICONS = {
  signal:
    'M12 12h.01M8.5 8.5a5 5 0 0 0 0 7m7-7a5 5 0 0 1 0 7M5 5a10 10 0 0 0 0 14M19 5a10 10 0 0 1 0 14',
  flag: 'M5 22V3c5-3 9 3 15 0v11c-6 3-10-3-15 0',
  lock: 'M5 11h14v10H5zm3 0V7a4 4 0 0 1 8 0v4m-4 4v2',
  offline: 'M2 9a15 15 0 0 1 20 0M5 13a10 10 0 0 1 14 0M9 16a5 5 0 0 1 6 0m-3 4h.01M4 3l16 18',
};

const CONNECTION_LOST: Notice = {
  tone: 'neutral',
  title: 'Your connection is lost',
  text: 'This page can’t reach Gustline and keeps trying.',
};

/** "14:32" in the viewer's time zone, with the weekday unless it is today. */
export function formatClockTime(timeMs: number): string {
  const time = new Date(timeMs);
  const isToday = time.toDateString() === new Date().toDateString();
  const weekday = isToday ? undefined : 'short';
  return time.toLocaleString([], { weekday, hour: 'numeric', minute: '2-digit' });
}

/** What fills the page while there is no position to show. */
export function selectMessage({ connection, reply }: FollowState): Notice & { icon: string } {
  if (connection === 'refused') {
    return {
      icon: ICONS.lock,
      tone: 'warning',
      title: 'This link is not valid',
      text: 'It is incomplete, or the rider has switched it off. Ask them for a new link.',
    };
  }
  if (connection === 'lost') return { icon: ICONS.offline, ...CONNECTION_LOST };
  if (!reply) return { icon: ICONS.signal, tone: 'neutral', title: 'Loading…', text: '' };
  if (reply.finishedAt) {
    return {
      icon: ICONS.flag,
      tone: 'accent',
      title: `${reply.displayName} has finished`,
      text: `Live tracking ended at ${formatClockTime(Date.parse(reply.finishedAt))}. The next live session will appear here.`,
    };
  }
  return {
    icon: ICONS.signal,
    tone: 'neutral',
    title: `${reply.displayName} is not live`,
    text: 'Keep this page open. The map appears as soon as they go live.',
  };
}

/** The badge beside the rider's name. */
export function selectLiveBadge(
  { connection, reply }: FollowState,
  rider: Rider,
  nowMs: number,
): { tone: Tone; label: string } {
  if (connection === 'lost') return { tone: 'neutral', label: 'Not updating' };
  if (rider.isEnded) return { tone: 'warning', label: 'Stopped' };
  if (reply?.liveState !== 'live') return { tone: 'warning', label: 'No signal' };
  // A hidden tab does not poll, so on its return `reply` can be hours old.
  if (isOffline(rider, nowMs)) return { tone: 'neutral', label: 'Updating…' };
  return { tone: 'accent', label: `Live · ${formatAge(computeAgeS(rider, nowMs))}` };
}

/** Why the position may be out of date. Without a connection, the rider's signal is unknown. */
export function selectSignalNotice(
  { connection, reply }: FollowState,
  rider: Rider,
): Notice | null {
  const fixTime = formatClockTime(rider.fixTimeMs);
  if (connection === 'lost') {
    return {
      ...CONNECTION_LOST,
      text: `${CONNECTION_LOST.text} It shows the position from ${fixTime}.`,
    };
  }
  if (reply?.liveState === 'live') return null;
  if (rider.isEnded) {
    return {
      tone: 'warning',
      title: 'Live tracking has stopped',
      text: `This is the last known position, from ${fixTime}. They may have moved since.`,
    };
  }
  return {
    tone: 'warning',
    title: `No signal since ${fixTime}`,
    text: 'This is the last known position. The phone may be out of coverage or battery, or tracking has stopped.',
  };
}

export function selectAssistanceNotice(rider: Rider): Notice | null {
  const status = getAssistanceStatus(rider);
  if (status === 'needs_help') {
    return {
      tone: 'danger',
      title: `${rider.displayName} needs help`,
      text: 'No rescue service has been alerted. In an emergency, call one and give the position below.',
    };
  }
  return (
    status && {
      tone: 'warning',
      title: `${rider.displayName} needs a pickup`,
      text: 'Get in touch with them, or head for the position below.',
    }
  );
}
