import { StyleSheet, View } from 'react-native';

import { PRIVACY_TOPICS } from '@/constants/privacyTopics';
import { spacing } from '@/constants/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ScrollContent>
        {PRIVACY_TOPICS.map(({ icon, title, paragraphs }) => (
          <Card key={title} style={styles.card}>
            <View style={styles.heading}>
              <Icon name={icon} color="accent" />
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            </View>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="secondaryText">
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
