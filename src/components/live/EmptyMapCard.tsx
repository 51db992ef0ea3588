import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { LiveScope } from '@/api/generated';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { spacing } from '@/constants/theme';

interface EmptyMapCardProps {
  scope: LiveScope;
  /** Present when riders exist outside the visible area. */
  onShowNearest?(): void;
}

export function EmptyMapCard({ scope, onShowNearest }: EmptyMapCardProps) {
  const router = useRouter();
  const subject = scope === 'following' ? 'No one you follow' : 'No one';
  const remedy =
    scope === 'following'
      ? { label: 'Find friends', onPress: () => router.navigate('/friends') }
      : { label: 'Go to Track', onPress: () => router.navigate('/') };

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
        {`${subject} is live ${onShowNearest ? 'in this area' : 'right now'}.`}
      </AppText>
      {onShowNearest ? (
        <Button label="Show nearest rider" onPress={onShowNearest} />
      ) : (
        <Button variant="secondary" {...remedy} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: spacing.md } });
