import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { type ColorRole, radii, spacing, touchTargets } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { type AssistanceStatus, getAssistanceStatus, type Rider } from '@/lib/riders/rider';
import { ASSISTANCE_LABELS, joinDetails } from '@/lib/riders/riderText';

export const ASSISTANCE_STYLES = {
  needs_help: { fill: 'rescue', onFill: 'onRescue', text: 'danger', icon: 'alert-circle' },
  needs_pickup: { fill: 'warning', onFill: 'canvas', text: 'warning', icon: 'car' },
} satisfies Record<
  AssistanceStatus,
  { fill: ColorRole; onFill: ColorRole; text: ColorRole; icon: IconName }
>;

interface AssistanceBannerProps {
  rider: Rider;
  detail?: string;
  onPress?(): void;
}

/** Says that a friend asks for help or a pickup. Renders nothing for any other rider. */
export function AssistanceBanner({ rider, detail, onPress }: AssistanceBannerProps) {
  const { colors } = useTheme();
  const status = getAssistanceStatus(rider);
  if (!status) return null;

  const { fill, onFill, icon } = ASSISTANCE_STYLES[status];
  const title = `${rider.displayName} ${ASSISTANCE_LABELS[status].toLowerCase()}`;
  const banner = (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={22} color={onFill} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={onFill} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={onFill} maxFontSizeMultiplier={1.4}>
            {detail}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color={onFill} />}
    </View>
  );
  if (!onPress) return banner;
  return (
    <Touchable aria-label={joinDetails([title, detail ?? null], ', ')} onPress={() => onPress()}>
      {banner}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  text: { flex: 1 },
});
