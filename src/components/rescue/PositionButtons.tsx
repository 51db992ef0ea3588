import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import { Button } from '../common/Button';

const CONFIRMATION_DURATION_MS = 3000;

interface PositionButtonsProps {
  isDisabled: boolean;
  onCopy(): Promise<void>;
  onSend(): void;
}

/** The button confirms the copy itself, because a toast would lie under the sheet on iOS. */
export function PositionButtons({ isDisabled, onCopy, onSend }: PositionButtonsProps) {
  const { device, runDetached } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (isCopied) return device.clock.schedule(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }, [device, isCopied]);

  return (
    <View style={styles.row}>
      <Button
        label={isCopied ? 'Copied' : 'Copy position'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => runDetached(onCopy().then(() => setIsCopied(true)))}
        style={styles.button}
      />
      <Button
        label="Send position"
        icon="share-outline"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={onSend}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: spacing.sm },
});
