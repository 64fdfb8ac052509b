import {
  isPromptDue,
  MAX_PROMPTS_PER_OPEN,
} from '@book-lovers/core/wheel/prompts';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { useShowUndoToast } from '../entry/use-undo-toast';
import { useActionRunner } from '../wheel-store/use-action-runner';
import { useWheel } from '../wheel-store/use-wheel';
import {
  useWheelActions,
  type ActionResult,
} from '../wheel-store/use-wheel-actions';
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

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label="Keep"
        style={styles.button}
        onPress={() => answerPrompt(actions.keepOnPile(entry.id))}
      />
      <Button
        label="Read now"
        variant="secondary"
        style={styles.button}
        onPress={() => answerPrompt(actions.startReading(entry.id))}
      />
      <Button
        label="Already read"
        variant="secondary"
        style={styles.button}
        onPress={() => answerPrompt(actions.markRead(entry.id, null))}
      />
      <Button
        label="Off the pile"
        variant="danger"
        style={styles.button}
        onPress={() => answerPrompt(actions.removeEntry(entry), offerUndo)}
      />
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
