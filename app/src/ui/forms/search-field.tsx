import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../controls/icon';
import { IconButton } from '../controls/icon-button';
import {
  createStylesHook,
  MAX_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';

const useStyles = createStylesHook((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontSize: 16,
  },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
}));

interface SearchFieldProps extends TextInputProps {
  /** Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon glyph={Search} size={19} color="textMuted" />
      </View>
      {inputProps.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            label="Clear"
            icon={X}
            color="textMuted"
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
