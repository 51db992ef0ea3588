import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function OptionList<Value>({ options, selectedValue, onSelect }: OptionListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup">
      {options.map(({ value, label, description, leading }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={description}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {leading}
            <View style={styles.text}>
              <AppText variant="bodyStrong">{label}</AppText>
              {description !== undefined && (
                <AppText variant="caption" color="secondaryText">
                  {description}
                </AppText>
              )}
            </View>
            {isSelected && <Icon name="checkmark" color="accent" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.raised },
  text: { flex: 1 },
}));
