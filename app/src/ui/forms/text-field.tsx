import { countCodePoints } from '@book-lovers/core/text/text-schema';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { LengthCounter } from './length-counter';
import { Text } from '../controls/text';
import {
  createStylesHook,
  MAX_TEXT_SCALE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import { useAnnouncement } from '../use-announcement';

const COUNTER_THRESHOLD_RATIO = 0.7;

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  label: { flexShrink: 1 },
  input: {
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  multiline: {
    minHeight: 136,
    maxHeight: 220,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  /** Shows a counter near this many code points. Typed text is never truncated. */
  lengthLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  lengthLimit = Infinity,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const length = countCodePoints(inputProps.value);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" aria-hidden style={styles.label}>
          {label}
        </Text>
        {length >= lengthLimit * COUNTER_THRESHOLD_RATIO && (
          <LengthCounter length={length} maxLength={lengthLimit} />
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
