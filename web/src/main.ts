import { getElement, setText } from './dom';
import { fetchNextState, type FollowState, parseFollowLink } from './followState';
import type { RiderMap } from './map/riderMap';
import { renderPage } from './render';
import { createUnitSwitch } from './unitSwitch';

const POLL_INTERVAL_MS = 5000;
const COPY_FEEDBACK_DURATION_MS = 2500;

const link = parseFollowLink(location);
const preferences = createUnitSwitch();
const darkScheme = matchMedia('(prefers-color-scheme: dark)');

let state: FollowState = { connection: 'loading' };
let isRequestInFlight = false;
let mapLoading: Promise<RiderMap> | null = null;

async function renderMap(): Promise<void> {
  if (!state.rider) return;
  mapLoading ??= import('./map/riderMap').then(({ createRiderMap }) =>
    createRiderMap(getElement('map')),
  );
  // After a failed download, the next poll tries again.
  const map = await mapLoading.catch(() => (mapLoading = null));
  map?.showRider(state, preferences.get().units, darkScheme.matches ? 'dark' : 'daylight');
}

function renderAll(): void {
  renderPage(state, preferences.get());
  void renderMap();
}

async function pollRider(): Promise<void> {
  // A link that was switched off never works again.
  if (isRequestInFlight || document.hidden || state.connection === 'refused') return;
  isRequestInFlight = true;
  state = await fetchNextState(link, state);
  isRequestInFlight = false;
  renderAll();
}

async function copyPosition(): Promise<void> {
  const position = getElement('decimal-position');
  try {
    await navigator.clipboard.writeText(position.textContent);
    setText('copy', 'Copied');
  } catch {
    getSelection()?.selectAllChildren(position);
    setText('copy', 'Copy the selection');
  }
  setTimeout(() => setText('copy', 'Copy position'), COPY_FEEDBACK_DURATION_MS);
}

getElement('copy').onclick = copyPosition;
preferences.subscribe(renderAll);
darkScheme.addEventListener('change', renderAll);
document.addEventListener('visibilitychange', pollRider);
window.addEventListener('online', pollRider);
// A renewed link differs only in its fragment, which does not load the page again by itself.
window.addEventListener('hashchange', () => location.reload());
setInterval(pollRider, POLL_INTERVAL_MS);
setInterval(() => renderPage(state, preferences.get()), 1000);

renderAll();
void pollRider();
