import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { ScrollContent } from '../common/ScrollContent';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  artwork?: ReactNode;
  hasBackButton?: boolean;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  artwork,
  hasBackButton = true,
  children,
}: AuthLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasBackButton && (
        <View style={styles.header}>
          <BackButton />
        </View>
      )}
      <ScrollContent>
        {artwork}
        <View style={styles.form}>
          <View style={styles.heading}>
            <AppText role="heading" variant={artwork ? 'numeralDisplay' : 'numeralLarge'}>
              {title}
            </AppText>
            <AppText color="secondaryText">{subtitle}</AppText>
          </View>
          {children}
        </View>
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: { alignItems: 'flex-start', padding: spacing.xs },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  form: { gap: spacing.md, paddingHorizontal: spacing.sm },
}));
