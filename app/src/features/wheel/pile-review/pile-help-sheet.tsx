import { formatCount } from '@book-lovers/core/text/format-count';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { Sheet } from '../../../ui/overlays/sheet';
import { formatConfirmation } from '../entry-card/confirmations';
import { formatPileTurn } from '../view/entry-labels';
import { listLongestWaiting, listQuickReads } from './pile-selections';
import { ReviewRound } from './review-round';

const REVIEW_PROMPT_COUNT = 10;

/** Ways to choose from a long pile, and to shorten it. */
export function PileHelpSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const wheel = useWheel();
  const { pile } = wheel;
  const { submitChange, refusal } = useInlineSubmit();
  const [isReviewing, setIsReviewing] = useState(false);
  const quickReads = useMemo(() => listQuickReads(pile), [pile]);

  function moveToFront(entry: WheelEntry): void {
    const input = {
      type: 'reorderPile',
      entryId: entry.id,
      direction: 'front',
    } as const;
    void submitChange(input, {
      confirmation: formatConfirmation(input, entry),
      onSaved: onClose,
    });
  }

  if (isReviewing) {
    return (
      <ReviewRound
        entries={listLongestWaiting(pile)}
        maxPromptCount={REVIEW_PROMPT_COUNT}
        onEnd={onClose}
      />
    );
  }
  return (
    <Sheet title="A long pile" onClose={onClose}>
      <Text variant="prose">
        The last of your {formatCount(pile.length, 'book')} comes up{' '}
        {formatPileTurn(wheel, pile.length - 1)}. You only ever need to choose
        the next one.
      </Text>
      <View>
        <MenuRow
          label="See your best bets"
          description="What readers with your taste loved"
          icon={Sparkles}
          onPress={() => {
            onClose();
            navigation.navigate('Suggestions');
          }}
        />
        <MenuRow
          label="Thin it out"
          description="Keep or let go of those that have waited longest"
          icon={ListChecks}
          onPress={() => setIsReviewing(true)}
        />
        {quickReads.length > 0 && (
          <SectionHeading title="Quick reads on your pile" />
        )}
        {quickReads.map((entry) => (
          <BookRow
            key={entry.id}
            book={entry.book}
            detail={formatCount(entry.book.pageCount ?? 0, 'page')}
            trailing={
              <Button
                label="Read next"
                accessibilityLabel={`Read ${entry.book.title} next`}
                variant="plain"
                isCompact
                onPress={() => moveToFront(entry)}
              />
            }
          />
        ))}
      </View>
      <InlineRefusal refusal={refusal} />
    </Sheet>
  );
}
