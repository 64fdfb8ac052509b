import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { createStylesHook } from '../theme';

const useStyles = createStylesHook((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.pile, backgroundColor: colors.pile },
}));

/** The box alone. Its row has `role="checkbox"` and `aria-checked`. */
export function CheckMark({
  isChecked,
}: {
  isChecked: boolean | 'mixed';
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && (
        <Icon
          glyph={isChecked === 'mixed' ? Minus : Check}
          size={17}
          color="background"
        />
      )}
    </View>
  );
}
