import Ionicons from '@expo/vector-icons/Ionicons';
import { format } from 'date-fns';
import { type CSSProperties, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import type { Clock } from '@/device/deviceServices';
import { fontFamilies } from '@/constants/theme';

import { useSettings } from './phoneState';

// A desktop browser has no safe area, so these rules supply what `env(safe-area-inset-*)` would.
const SAFE_AREA_CSS = `
  :root { --top-inset: 20px; --bottom-inset: 0px }
  @media (min-height: 740px) { :root { --top-inset: 47px; --bottom-inset: 34px } }
  body > [style*='safe-area-inset-top'] {
    padding-top: var(--top-inset) !important;
    padding-bottom: var(--bottom-inset) !important;
  }
  * { scrollbar-width: none }
  input, textarea { outline: none }
`;

const OVERLAY_STYLE: CSSProperties = {
  position: 'fixed',
  inset: 0,
  zIndex: 100_000,
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'center',
  color: 'white',
  font: `15px ${fontFamilies.strong}, sans-serif`,
};

function subscribeToSeconds(listener: () => void) {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}

/** The status bar, the home indicator and the lock screen, drawn over the app. */
export function PhoneChrome({ clock }: { clock: Clock }) {
  const { network, batteryPct, isLocked } = useSettings();
  const time = useSyncExternalStore(subscribeToSeconds, () => format(clock.getTimeMs(), 'HH:mm'));
  const batteryIcon =
    batteryPct > 60 ? 'battery-full' : batteryPct > 15 ? 'battery-half' : 'battery-dead';

  return createPortal(
    <>
      <style>{SAFE_AREA_CSS}</style>
      {isLocked && (
        <div style={{ ...OVERLAY_STYLE, justifyContent: 'center', background: 'black' }}>
          Phone locked
        </div>
      )}
      <div
        aria-hidden
        style={{ ...OVERLAY_STYLE, pointerEvents: 'none', mixBlendMode: 'difference' }}
      >
        <div
          style={{
            display: 'flex',
            alignItems: 'center',
            gap: 6,
            width: '86%',
            height: 'var(--top-inset)',
          }}
        >
          <span style={{ flex: 1 }}>{time}</span>
          <Ionicons
            name={network === 'offline' ? 'airplane' : 'cellular'}
            size={15}
            color="white"
          />
          <Ionicons name={batteryIcon} size={20} color="white" />
        </div>
        <div
          style={{
            margin: 'auto 0 8px',
            width: 134,
            height: 'min(5px, var(--bottom-inset))',
            borderRadius: 3,
            background: 'white',
          }}
        />
      </div>
    </>,
    document.body,
  );
}
