import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, fonts, radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/use-theme';
import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** The pill shape of search and chat inputs. */
  isRound?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  isRound = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Stack gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          isRound && styles.round,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="primary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && !isRound && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error || hint || characterLimit !== undefined ? (
        <Row align="flex-start">
          <Stack fill>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </Stack>
          {characterLimit !== undefined && (
            <CharacterCount length={inputProps.value?.length ?? 0} limit={characterLimit} />
          )}
        </Row>
      ) : null}
    </Stack>
  );
}

function CharacterCount({ length, limit }: { length: number; limit: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color={length > limit ? 'error' : 'textSecondary'}>
      {t('characterCount', { length, limit })}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: sizes.input / 2 },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
