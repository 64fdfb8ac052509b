import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { ListRow } from './list-row';
import { Text } from './text';
import { LIGHT_COLORS, useColors } from '../theme';
import { Touchable } from './touchable';

// React Native for Web has a separate prop for the thumb of an enabled switch.
const WEB_SWITCH_PROPS = Platform.select({
  web: { activeThumbColor: LIGHT_COLORS.surface, style: { height: 24 } },
});

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconGlyph;
  value: boolean;
  isDisabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  isDisabled,
  onValueChange,
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      leading={icon && <Icon glyph={icon} color="textMuted" />}
      trailing={
        <View>
          <Switch
            // On iOS and Android, `Switch` ignores `aria-label`.
            accessibilityLabel={label}
            value={value}
            disabled={isDisabled}
            onValueChange={onValueChange}
            trackColor={{ false: colors.outline, true: colors.pile }}
            thumbColor={LIGHT_COLORS.surface}
            {...WEB_SWITCH_PROPS}
          />
        </View>
      }
    >
      {/* Widens the touch target; the switch is the accessible control. */}
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => onValueChange(!value)}
      >
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Touchable>
    </ListRow>
  );
}
