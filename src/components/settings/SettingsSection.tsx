import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** A titled card of rows with a line between them. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="secondaryText">
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.separated}>
              {row}
            </View>
          ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  card: { paddingVertical: 0 },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
