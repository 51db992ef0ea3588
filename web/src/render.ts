import { METRICS } from '@/constants/metrics';
import { SPORTS } from '@/constants/sports';
import { computeAgeS, omitStaleValues, type Rider } from '@/lib/riders/rider';
import { listRiderMetrics } from '@/lib/riders/riderMetrics';
import { formatDecimalCoordinate, formatDegreeMinuteLabel } from '@/utils/coordinateFormat';
import { formatAge } from '@/utils/duration';
import { getInitials } from '@/utils/text';
import { formatMeasurement, joinMeasurement, type UnitPreferences } from '@/utils/units';

import { createElement, getElement, setText } from './dom';
import type { FollowState } from './followState';
import {
  formatClockTime,
  type Notice,
  selectAssistanceNotice,
  selectLiveBadge,
  selectMessage,
  selectSignalNotice,
} from './notices';

function renderNotice(id: string, notice: Notice | null): void {
  const element = getElement(id);
  element.hidden = !notice;
  if (!notice) return;
  element.dataset.tone = notice.tone;
  setText(`${id}-title`, notice.title);
  setText(`${id}-text`, notice.text);
}

function renderMetrics(rider: Rider, preferences: UnitPreferences): void {
  const tiles = [...listRiderMetrics(rider.sport), 'batteryPct' as const].map((metric) => {
    const { label, quantity } = METRICS[metric];
    const { value, unit } = formatMeasurement(quantity, rider[metric], preferences);
    return createElement(
      'div',
      createElement('dt', label),
      createElement('dd', value, createElement('small', ` ${unit}`)),
    );
  });
  const list = getElement('metrics');
  const text = tiles.map((tile) => tile.textContent).join('');
  if (list.textContent !== text) list.replaceChildren(...tiles);
}

function renderRider(state: FollowState, rider: Rider, preferences: UnitPreferences): void {
  const nowMs = Date.now();
  const age = formatAge(computeAgeS(rider, nowMs));
  const signalNotice = selectSignalNotice(state, rider);
  const badge = selectLiveBadge(state, rider, nowMs);
  const startTime = formatClockTime(Date.parse(rider.startedAt));
  const accuracy = joinMeasurement(formatMeasurement('altitude', rider.accuracyM, preferences));

  setText('initials', getInitials(rider.displayName));
  setText('name', rider.displayName);
  setText('session', `${SPORTS[rider.sport].label} · since ${startTime}`);
  setText('state', badge.label);
  getElement('state').dataset.tone = badge.tone;
  renderNotice('notice', signalNotice);
  renderMetrics(omitStaleValues(rider, nowMs), preferences);
  setText('position-title', signalNotice ? 'Last known position' : 'Position');
  setText('decimal-position', formatDecimalCoordinate(rider));
  setText('degree-minute-position', formatDegreeMinuteLabel(rider));
  setText('fix-details', `Last fix ${age} ago${rider.accuracyM === null ? '' : ` · ±${accuracy}`}`);
  getElement('directions').setAttribute(
    'href',
    `https://www.google.com/maps/search/?api=1&query=${rider.lat},${rider.lon}`,
  );
}

/** Updates everything but the map. */
export function renderPage(state: FollowState, preferences: UnitPreferences): void {
  const { rider, reply } = state;
  const message = rider ? null : selectMessage(state);
  document.title = reply ? `${reply.displayName} · Gustline` : 'Gustline';
  getElement('rider').hidden = !rider;
  getElement('units').hidden = !rider;
  renderNotice('assistance', rider ? selectAssistanceNotice(rider) : null);
  renderNotice('message', message);
  if (message) getElement('message-icon').setAttribute('d', message.icon);
  if (rider) renderRider(state, rider, preferences);
}
