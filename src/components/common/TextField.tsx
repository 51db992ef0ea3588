import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radii, spacing, textStyles } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, secureTextEntry, ...props }: TextFieldProps) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          props.readOnly && styles.readOnly,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={2}
          keyboardAppearance={theme.name === 'dark' ? 'dark' : 'light'}
          placeholderTextColor={theme.colors.secondaryText}
          selectionColor={theme.colors.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.readOnly && styles.readOnlyInput]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide typed text' : 'Show typed text'}
            variant="plain"
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {note !== undefined && (
        <AppText
          accessibilityLiveRegion="polite"
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.raised, backgroundColor: colors.raised },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  readOnlyInput: { color: colors.secondaryText },
}));
