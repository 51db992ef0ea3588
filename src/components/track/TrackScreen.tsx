import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/hooks/useServices';
import { selectIsTaskRunning } from '@/store/trackingSelectors';
import type { MapRegion } from '@/utils/geodesy';

import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { useMapControlStyle } from '../map/useMapControlStyle';
import { TrackSheet } from './dialogs/TrackSheet';
import { GpsPill } from './GpsPill';
import { LiveActions, LiveToggle } from './LiveControls';
import { StatusPanel } from './StatusPanel';
import { TouchLock } from './TouchLock';
import { TrackControls } from './TrackControls';
import { TrackMap } from './TrackMap';
import { TrackNotices } from './TrackNotices';
import { useTrackActions } from './useTrackActions';
import { useWindowSize } from './useWindowSize';

// The rows of controls over the map, which the track stays clear of.
const ONE_ROW_HEIGHT_PT = 56;
const TWO_ROW_HEIGHT_PT = 108;

/** Keeps the screen on while it shows a recording, if the user has chosen that. */
function useKeepScreenOn(isRecording: boolean): void {
  const { device, runDetached } = useServices();
  const isChosen = useAppSelector((state) => state.services.settings.keepScreenOn);
  const isEnabled = useIsScreenActive() && isRecording && isChosen;
  useEffect(() => {
    if (!isEnabled) return;
    runDetached(device.system.setKeepAwake(true));
    return () => runDetached(device.system.setKeepAwake(false));
  }, [device, isEnabled, runDetached]);
}

/** State that returns to `initialValue` whenever a session starts or ends. */
function useSessionState<Value>(sessionId: string | null, initialValue: Value) {
  const [state, setState] = useState({ sessionId, value: initialValue });
  if (state.sessionId !== sessionId) setState({ sessionId, value: initialValue });
  return [state.value, (value: Value) => setState({ sessionId, value })] as const;
}

export function TrackScreen() {
  const actions = useTrackActions();
  const mapControlStyle = useMapControlStyle();
  const isRunning = useAppSelector(selectIsTaskRunning);
  const sessionId = useAppSelector((state) => state.services.recording?.session.id ?? null);
  const isRecording = sessionId !== null;
  // On a short window the open panel leaves too little map to open by itself.
  const isShortWindow = useWindowSize() === 'short';
  const [isPanelOpen, setIsPanelOpen] = useSessionState(sessionId, isRecording && !isShortWindow);
  const [isLocked, setIsLocked] = useSessionState(sessionId, false);
  const [frozenRegion, setFrozenRegion] = useSessionState<MapRegion | null>(sessionId, null);
  const [panelHeightPt, setPanelHeightPt] = useState(0);
  const mapTopPaddingPt = isShortWindow && isPanelOpen ? ONE_ROW_HEIGHT_PT : TWO_ROW_HEIGHT_PT;
  useKeepScreenOn(isRunning);

  if (isLocked) return <TouchLock onUnlock={() => setIsLocked(false)} />;

  return (
    <Screen title="Track" navigation="menu" isTrackScreen>
      <View style={styles.body}>
        <View style={StyleSheet.absoluteFill}>
          <TrackMap
            padding={{ top: mapTopPaddingPt, bottom: panelHeightPt }}
            frozenRegion={frozenRegion}
            onUserMove={setFrozenRegion}
          />
        </View>
        <View style={styles.mapOverlay}>
          <View style={[styles.overlayRow, styles.statusRow]}>
            <GpsPill />
            <LiveToggle
              isOn={actions.isLiveOn}
              isBusy={actions.isStarting}
              onPress={actions.toggleLive}
            />
          </View>
          <View style={styles.overlayRow}>
            <LiveActions
              isArmed={actions.isLiveArmed}
              onOpenRiderStatus={() => actions.openDialog({ step: 'riderStatus' })}
            />
          </View>
          {frozenRegion && (
            <View style={[mapControlStyle, styles.recentreButton]}>
              <IconButton
                variant="plain"
                icon="locate"
                label="Centre on me"
                onPress={() => setFrozenRegion(null)}
              />
            </View>
          )}
        </View>
        <StatusPanel
          isOpen={isPanelOpen}
          onOpenChange={setIsPanelOpen}
          onHeightChange={setPanelHeightPt}
          onLock={isRunning ? () => setIsLocked(true) : undefined}
          notices={<TrackNotices openDialog={actions.openDialog} />}
          controls={
            <TrackControls
              isRecording={isRecording}
              onStart={actions.startSession}
              onStop={actions.requestStop}
            />
          }
        />
      </View>
      <TrackSheet actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  mapOverlay: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  overlayRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  statusRow: { justifyContent: 'space-between' },
  recentreButton: { position: 'absolute', left: spacing.lg, bottom: spacing.sm },
});
