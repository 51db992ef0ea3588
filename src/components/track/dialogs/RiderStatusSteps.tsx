import type { RiderStatus } from '@/api/generated';
import { RIDER_STATUSES } from '@/constants/riderStatuses';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRescueActions } from '@/hooks/useRescueActions';
import { useServices } from '@/hooks/useServices';
import type { LiveSession } from '@/lib/live/liveSession';
import { selectIsTaskRunning, selectOwnLiveSession } from '@/store/trackingSelectors';

import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { OptionList } from '../../common/OptionList';
import { CallButtons } from '../../rescue/CallButtons';
import { UndialledNumber } from '../../rescue/UndialledNumber';

const STATUS_OPTIONS = (Object.keys(RIDER_STATUSES) as RiderStatus[]).map((value) => {
  const { label, icon, color } = RIDER_STATUSES[value];
  return { value, label, leading: <Icon name={icon} size={26} color={color} /> };
});

function DeliveryBanner({ riderStatus, statusDelivery, isEnabled }: LiveSession) {
  const isTaskRunning = useAppSelector(selectIsTaskRunning);
  if (statusDelivery === 'failed') {
    return <Banner tone="danger" title="Not sent" message="call or send your position instead" />;
  }
  if (statusDelivery === 'pending') {
    const message = isTaskRunning ? 'Gustline keeps trying' : 'keep Gustline open to retry';
    return <Banner icon="time-outline" title="Not sent yet" message={message} />;
  }
  if (riderStatus === 'ok' && !isEnabled) {
    return <Banner tone="success" title="Sent" message="your position is no longer visible" />;
  }
  if (riderStatus === 'ok') return null;
  return <Banner tone="success" title="Sent" message="visible to your friends" />;
}

export function RiderStatusStep() {
  const { device, livePublisher, runDetached } = useServices();
  const rescue = useRescueActions();
  const liveSession = useAppSelector(selectOwnLiveSession);
  if (!liveSession) return null;

  const selectStatus = (riderStatus: RiderStatus) => {
    device.system.playHaptic('impact');
    runDetached(livePublisher.setRiderStatus(riderStatus));
  };
  // After the end of live, OK removes the position, and a status needs one.
  const canChangeStatus = liveSession.isEnabled || liveSession.riderStatus !== 'ok';
  return (
    <>
      {canChangeStatus && (
        <OptionList
          options={STATUS_OPTIONS}
          selectedValue={liveSession.riderStatus}
          onSelect={selectStatus}
        />
      )}
      <DeliveryBanner {...liveSession} />
      <AppText variant="caption" color="secondaryText">
        <AppText variant="captionStrong">No rescue service is alerted.</AppText> Friends see your
        status only when they open Gustline or your follow link.
      </AppText>
      <UndialledNumber phoneNumber={rescue.undialledNumber} />
      <CallButtons contacts={rescue.contacts} onCall={rescue.callNumber} />
      <Button
        label="Send position"
        icon="share-outline"
        variant="secondary"
        isDisabled={!rescue.hasPosition}
        onPress={rescue.sendPosition}
      />
    </>
  );
}

function OkButton({ variant, onProceed }: { variant: 'secondary' | 'plain'; onProceed(): void }) {
  const { livePublisher, runDetached } = useServices();
  const proceedAsOk = () => {
    runDetached(livePublisher.setRiderStatus('ok'));
    onProceed();
  };
  return <Button label="I'm OK now" variant={variant} onPress={proceedAsOk} />;
}

interface StatusCheckStepProps {
  cancelLabel: string;
  onProceed(): void;
  onClose(): void;
}

/** Asked before Live ends while the rider's status is not OK. */
export function StatusCheckStep({ cancelLabel, onProceed, onClose }: StatusCheckStepProps) {
  return (
    <>
      <AppText color="secondaryText">
        Your position will stop updating. Friends and your follow link can keep the last one, with
        your status, for 24 hours or until you say that you are OK.
      </AppText>
      <Button label="Keep my position visible" onPress={onProceed} />
      <OkButton variant="secondary" onProceed={onProceed} />
      <Button label={cancelLabel} variant="plain" onPress={onClose} />
    </>
  );
}

/** Asked in place of `StatusCheckStep` on Stop, which also ends the retries on a locked phone. */
export function UnsentStatusStep({
  onProceed,
  onClose,
}: Omit<StatusCheckStepProps, 'cancelLabel'>) {
  return (
    <>
      <AppText color="secondaryText">
        Your friends cannot see your status yet. While you record, Gustline keeps trying, also with
        the phone locked. After Stop it tries only while the app is open.
      </AppText>
      <Button label="Keep recording" onPress={onClose} />
      <Button label="Stop anyway" variant="secondary" onPress={onProceed} />
      <OkButton variant="plain" onProceed={onProceed} />
    </>
  );
}
