import {
  isPromptDue,
  MAX_PROMPTS_PER_OPEN,
} from '@book-lovers/core/wheel/prompts';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { DOUBLE_TAP_MS } from '../../../ui/controls/double-tap-guard';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { SPACING } from '../../../ui/theme';
import { useDebouncedValue } from '../../../ui/forms/use-debounced-value';
import { useShowUndoToast } from '../entry-card/use-undo-toast';
import { useActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheel } from '../../../state/wheel/use-wheel';
import {
  useWheelActions,
  type ActionResult,
} from '../../../state/wheel/use-wheel-actions';
import { PromptedBook } from './prompted-book';

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: SPACING.sm },
});

/** Asks about the due books at the front of the pile, one at a time. */
export function ReviewRound({ openedAt }: { openedAt: Date }): ReactNode {
  const { pile } = useWheel();
  const actions = useWheelActions();
  const showUndoToast = useShowUndoToast();
  const { refusal, runAction } = useActionRunner();
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);
  const [removedEntry, setRemovedEntry] = useState<WheelEntry | null>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  // The second tap of a double tap must not answer the next prompt.
  const isPromptNew =
    useDebouncedValue(answeredIds, DOUBLE_TAP_MS) !== answeredIds;

  const dueEntries = useMemo(() => {
    const isOver = isDismissed || answeredIds.length >= MAX_PROMPTS_PER_OPEN;
    return isOver
      ? []
      : pile.filter(
          (entry) =>
            isPromptDue(entry, openedAt) && !answeredIds.includes(entry.id),
        );
  }, [pile, openedAt, answeredIds, isDismissed]);
  const [entry] = dueEntries;
  if (!entry) {
    return null;
  }
  const dueCount = answeredIds.length + dueEntries.length;
  const promptCount = Math.min(dueCount, MAX_PROMPTS_PER_OPEN);
  const promptNumber = answeredIds.length + 1;

  const answerPrompt = (result: ActionResult, onSuccess?: () => void): void =>
    runAction(result, () => {
      setAnsweredIds([...answeredIds, entry.id]);
      setRemovedEntry(null);
      onSuccess?.();
    });
  // The next prompt would cover a toast, so it shows Undo itself.
  const offerUndo = (): void =>
    promptNumber < promptCount ? setRemovedEntry(entry) : showUndoToast(entry);
  const endRound = (): void => setIsDismissed(true);

  const answers: ComponentProps<typeof Button>[] = [
    {
      label: 'Keep',
      onPress: () => answerPrompt(actions.keepOnPile(entry.id)),
    },
    {
      label: 'Read now',
      variant: 'secondary',
      onPress: () => answerPrompt(actions.startReading(entry.id)),
    },
    {
      label: 'Already read',
      variant: 'secondary',
      onPress: () => answerPrompt(actions.markRead(entry.id, null)),
    },
    {
      label: 'Off the pile',
      variant: 'danger',
      onPress: () => answerPrompt(actions.removeEntry(entry), offerUndo),
    },
  ];
  const buttons = (
    <View style={styles.buttons}>
      {answers.map((answer) => (
        <Button
          key={answer.label}
          {...answer}
          isDisabled={isPromptNew}
          style={styles.button}
        />
      ))}
      {dueCount > promptCount && (
        <Button
          label="Keep all the rest"
          variant="plain"
          style={styles.button}
          onPress={() => runAction(actions.keepAllOnPile(), endRound)}
        />
      )}
      <Button
        label="Later"
        variant="plain"
        style={styles.button}
        onPress={endRound}
      />
    </View>
  );

  return (
    <Sheet title="Still want to read it?" onClose={endRound} footer={buttons}>
      {removedEntry && (
        <Notice
          message={`Removed ${removedEntry.book.title}`}
          action={
            <Button
              label="Undo"
              variant="plain"
              isCompact
              onPress={() =>
                runAction(actions.restoreEntry(removedEntry), () =>
                  setRemovedEntry(null),
                )
              }
            />
          }
        />
      )}
      <PromptedBook
        entry={entry}
        promptNumber={promptNumber}
        promptCount={promptCount}
      />
      {refusal !== null && <Notice tone="error" message={refusal} />}
    </Sheet>
  );
}
