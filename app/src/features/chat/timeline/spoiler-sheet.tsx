import { WHOLE_BOOK_PERCENT } from '@book-lovers/core/chat/message';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/progress-bar';
import { formatSpoilerExtent } from '../../../data/chat/message-labels';
import { Icon } from '../../../ui/controls/icon';
import { ListRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { Sheet } from '../../../ui/overlays/sheet';

const TITLE = 'How much does it give away?';
const QUARTER_PERCENTS = [0, 25, 50, 75, 100];

const styles = StyleSheet.create({ meter: { width: 36 } });

interface SpoilerSheetProps {
  value: number;
  /** The writer's progress, which is offered beside the quarters. */
  progress: number;
  onChange: (percent: number) => void;
  onClose: () => void;
}

export function SpoilerSheet({
  value,
  progress,
  onChange,
  onClose,
}: SpoilerSheetProps): ReactNode {
  const percents = [...new Set([...QUARTER_PERCENTS, progress, value])].sort(
    (left, right) => left - right,
  );

  function formatOption(percent: number): string {
    if (percent === progress && !QUARTER_PERCENTS.includes(percent)) {
      return `As far as I've read (${percent}%)`;
    }
    return percent === 0 ? 'No spoilers' : formatSpoilerExtent(percent);
  }

  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Text color="textMuted">
        Readers who haven't got that far see your message folded.
      </Text>
      <View role="radiogroup" aria-label={TITLE}>
        {percents.map((percent) => (
          <ListRow
            key={percent}
            role="radio"
            aria-checked={percent === value}
            leading={
              <View aria-hidden style={styles.meter}>
                <ProgressBar fraction={percent / WHOLE_BOOK_PERCENT} />
              </View>
            }
            trailing={percent === value && <Icon glyph={Check} color="pile" />}
            onPress={() => {
              onChange(percent);
              onClose();
            }}
          >
            <Text>{formatOption(percent)}</Text>
          </ListRow>
        ))}
      </View>
    </Sheet>
  );
}
