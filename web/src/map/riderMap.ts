import type { Units, WebConfig } from '@/api/generated';
import { SPORTS } from '@/constants/sports';
import { type Theme, themes } from '@/constants/theme';
import { buildTrackPolylines } from '@/lib/analysis/trackPolylines';
import { fitRegion } from '@/utils/geodesy';

import type { FollowState } from '../followState';
import { createCanvasRenderer } from './canvasRenderer';
import { createGoogleRenderer } from './googleRenderer';
import type { MapScene } from './mapScene';

export interface RiderMap {
  showRider(state: FollowState, units: Units, themeName: Theme['name']): void;
}

/** Draws on a canvas at once, and changes to Google Maps if the server has a key and it loads. */
export function createRiderMap(container: HTMLElement): RiderMap {
  const canvas = document.createElement('canvas');
  container.append(canvas);
  const renderOnCanvas = createCanvasRenderer(canvas);
  let renderScene = renderOnCanvas;
  let scene: MapScene | null = null;

  function switchRenderer(renderer: typeof renderScene): void {
    renderScene = renderer;
    if (scene) renderScene(scene);
  }

  function restoreCanvas(): void {
    container.replaceChildren(canvas);
    switchRenderer(renderOnCanvas);
  }

  async function loadGoogleMap(): Promise<void> {
    const { googleMapsApiKey } = (await (await fetch('/public/web-config')).json()) as WebConfig;
    if (!googleMapsApiKey) return;
    switchRenderer(await createGoogleRenderer(container, googleMapsApiKey, restoreCanvas));
  }

  loadGoogleMap().catch(restoreCanvas);

  return {
    showRider({ connection, reply, rider, track }, units, themeName) {
      if (!rider || !track) return;
      const theme = themes[themeName];
      const isLive = connection === 'connected' && reply?.liveState === 'live';
      scene = {
        sessionId: rider.sessionId,
        theme,
        units,
        backgroundColor:
          theme.colors[SPORTS[rider.sport].terrain === 'water' ? 'mapWater' : 'mapLand'],
        region: fitRegion([rider, ...track.points]),
        polylines: buildTrackPolylines(track.points, rider.sport, theme),
        position: rider,
        positionColor: theme.colors[isLive ? 'accent' : 'secondaryText'],
      };
      renderScene(scene);
    },
  };
}
