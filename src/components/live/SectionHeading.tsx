import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
