import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useBlockUserMutation, useRemoveFollowerMutation } from '@/store/ridersApi';

import { ReportForm } from './ReportForm';
import { RequestButtons } from './RequestButtons';

type Step = 'menu' | 'removeFollower' | 'block' | 'reportRider' | 'reportScore';

interface RiderActionsSheetProps {
  /** `isFollower` adds "Remove follower". */
  user: { id: string; displayName: string; isFollower?: boolean };
  /** Adds "Report this score" for that session. */
  sessionId?: string;
  /** Adds "View rider". */
  onViewRider?(): void;
  onBlocked?(): void;
  onClose(): void;
}

/** Block, report or remove another rider. Mount it to show it. */
export function RiderActionsSheet({
  user,
  sessionId,
  onViewRider,
  onBlocked,
  onClose,
}: RiderActionsSheetProps) {
  const [step, setStep] = useState<Step>('menu');
  const [blockUser] = useBlockUserMutation();
  const [removeFollower] = useRemoveFollowerMutation();
  const { id: userId, displayName } = user;
  const titles: Record<Step, string> = {
    menu: displayName,
    removeFollower: `Remove ${displayName}?`,
    block: `Block ${displayName}?`,
    reportRider: `Report ${displayName}`,
    reportScore: 'Report this score',
  };

  return (
    <Sheet isVisible title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <View>
          {onViewRider && (
            <ListRow
              icon="person-outline"
              title="View rider"
              onPress={() => {
                onClose();
                onViewRider();
              }}
            />
          )}
          {user.isFollower && (
            <ListRow
              icon="person-remove-outline"
              title="Remove follower"
              onPress={() => setStep('removeFollower')}
            />
          )}
          {sessionId && (
            <ListRow
              icon="trophy-outline"
              title="Report this score"
              onPress={() => setStep('reportScore')}
            />
          )}
          <ListRow
            icon="flag-outline"
            title="Report rider"
            onPress={() => setStep('reportRider')}
          />
          <ListRow
            icon="ban-outline"
            title="Block rider"
            color="danger"
            onPress={() => setStep('block')}
          />
        </View>
      )}
      {step === 'removeFollower' && (
        <>
          <AppText color="secondaryText">
            They stop following you, and you stop following them. They can follow you again, but
            that won’t make you friends. To prevent it, block them.
          </AppText>
          <RequestButtons
            label="Remove"
            isDestructive
            successMessage={`${displayName} no longer follows you`}
            sendRequest={() => removeFollower({ userId })}
            onDone={onClose}
            onCancel={onClose}
          />
        </>
      )}
      {step === 'block' && (
        <>
          <AppText color="secondaryText">
            You stop following each other and no longer see each other anywhere in Gustline. They
            aren’t told. You can unblock them in Settings.
          </AppText>
          <RequestButtons
            label="Block"
            isDestructive
            successMessage={`${displayName} is blocked`}
            sendRequest={() => blockUser({ userId })}
            onDone={() => {
              onClose();
              onBlocked?.();
            }}
            onCancel={onClose}
          />
        </>
      )}
      {step === 'reportRider' && <ReportForm userId={userId} onClose={onClose} />}
      {step === 'reportScore' && (
        <ReportForm userId={userId} sessionId={sessionId} onClose={onClose} />
      )}
    </Sheet>
  );
}
