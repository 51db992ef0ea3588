import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useServices } from '@/hooks/useServices';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

const EXPLANATIONS = {
  searching: {
    title: 'Looking for your position…',
    message: 'GPS needs a view of the sky. You can call without it: describe where you are.',
  },
  undetermined: {
    title: 'Your position is unknown',
    message: 'Allow location to see coordinates that you can read out. You can call without it.',
  },
  denied: {
    title: 'Your position is unknown',
    message: 'Location is not allowed for Gustline. You can call without it.',
  },
  servicesOff: {
    title: 'Location is switched off',
    message:
      'Switch it on in your phone’s settings to see your coordinates. You can call without it.',
  },
};

export function MissingPositionCard() {
  const { runDetached } = useServices();
  const { problem, requestPermission, openSettings } = useLocationAccess();
  // An approximate position is shown too, once it arrives.
  const reason = problem === null || problem === 'approximate' ? 'searching' : problem;
  const { title, message } = EXPLANATIONS[reason];

  return (
    <Card style={styles.card}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {message}
      </AppText>
      {reason === 'undetermined' && (
        <Button
          label="Allow location"
          onPress={() => runDetached(requestPermission())}
          style={styles.button}
        />
      )}
      {(reason === 'denied' || reason === 'servicesOff') && (
        <Button
          label="Open settings"
          variant="secondary"
          onPress={openSettings}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
