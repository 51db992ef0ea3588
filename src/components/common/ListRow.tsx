import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorRole } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  color?: ColorRole;
  /** The current choice, shown before the chevron. */
  value?: string;
  /** Makes the row a switch. */
  isOn?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?(): void;
}

/** A row of a settings list or an action sheet. */
export function ListRow({
  title,
  description,
  icon,
  color,
  value,
  isOn,
  trailing,
  isDisabled,
  onPress,
}: ListRowProps) {
  const contentColor = isDisabled ? 'secondaryText' : color;
  const isSwitch = isOn !== undefined;
  const indicator = isSwitch ? (
    <Toggle isOn={isOn} />
  ) : (
    onPress && !isDisabled && <Icon name="chevron-forward" size={18} color="secondaryText" />
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={contentColor ?? 'secondaryText'} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={contentColor} style={styles.shrinking}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="secondaryText" numberOfLines={1} style={styles.shrinking}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {trailing ?? indicator}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={value === undefined ? title : `${title}: ${value}`}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  // The description gives the reason, so it must keep its contrast.
  disabled: { opacity: 1 },
  text: { flex: 1, gap: 2 },
  // A value that does not fit beside the title moves below it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
