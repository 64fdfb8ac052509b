import { listChangedEntryIds } from '@book-lovers/core/wheel/redirect-change';
import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { useRefusedChanges } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { useShowToast } from '../../../ui/overlays/toast';
import { SPACING } from '../../../ui/theme';
import {
  formatConfirmation,
  type ConfirmedChange,
} from '../entry-card/confirmations';
import { formatEarlierReadWarning } from './earlier-read-warning';
import { PromptedBook } from './prompted-book';

const MAX_UNDO_COUNT = 3;

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: SPACING.sm },
});

interface Move {
  entryId: string;
  message: string;
  undoInput: ChangeInput;
}

interface ReviewRoundProps {
  entries: readonly WheelEntry[];
  maxPromptCount: number;
  canKeepAll?: boolean;
  onEnd: () => void;
}

/**
 * Asks about `entries`, one at a time. The sheet would cover a toast, so it shows
 * each move's Undo itself, and hands them to toasts when the round ends.
 */
export function ReviewRound({
  entries,
  maxPromptCount,
  canKeepAll,
  onEnd,
}: ReviewRoundProps): ReactNode {
  const showToast = useShowToast();
  const submitUndo = useSubmitChange();
  const { submitChange, refusal } = useInlineSubmit();
  const refusedIds = useRefusedChanges().flatMap(({ change }) =>
    listChangedEntryIds(change),
  );
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);
  const [submittedMoves, setSubmittedMoves] = useState<Move[]>([]);

  const remainingEntries = entries.filter(
    ({ id }) => !answeredIds.includes(id),
  );
  const [entry] = remainingEntries;
  if (!entry) {
    return null;
  }
  const entryId = entry.id;
  const moves = submittedMoves.filter(
    (move) => !refusedIds.includes(move.entryId),
  );
  const entryCount = answeredIds.length + remainingEntries.length;
  const promptCount = Math.min(entryCount, maxPromptCount);
  const promptNumber = answeredIds.length + 1;
  const warning = formatEarlierReadWarning(entry);

  const endRound = (undoableMoves: Move[]): void => {
    onEnd();
    for (const { entryId: key, message, undoInput } of undoableMoves) {
      const action = {
        label: 'Undo',
        onPress: () => void submitUndo(undoInput),
      };
      showToast({ key, message, action, shouldSurviveNavigation: true });
    }
  };
  const advanceRound = (undoableMoves: Move[]): void => {
    setAnsweredIds([...answeredIds, entryId]);
    setSubmittedMoves(undoableMoves);
    if (promptNumber === promptCount) {
      endRound(undoableMoves);
    }
  };
  const moveEntry = (input: ConfirmedChange): void => {
    const message = formatConfirmation(input, entry);
    void submitChange(input, {
      onSaved: (undoInput) =>
        advanceRound(
          undoInput ? [...moves, { entryId, message, undoInput }] : moves,
        ),
    });
  };
  const undoMove = (move: Move): void => {
    void submitChange(move.undoInput, {
      onSaved: () => setSubmittedMoves(moves.filter((other) => other !== move)),
    });
  };

  const answers: ComponentProps<typeof Button>[] = [
    {
      label: 'Keep',
      onPress: () =>
        void submitChange(
          { type: 'keepOnPile', entryId },
          { onSaved: () => advanceRound(moves) },
        ),
    },
    {
      label: 'Read now',
      variant: 'secondary',
      onPress: () => moveEntry({ type: 'startReading', entryId }),
    },
    {
      label: 'Already read',
      variant: 'secondary',
      onPress: () => moveEntry({ type: 'markRead', entryId, finishedOn: null }),
    },
    {
      label: 'Off the pile',
      variant: 'danger',
      onPress: () =>
        moveEntry({ type: 'removeEntry', entryId, expected: entry }),
    },
  ];
  const buttons = (
    <View style={styles.buttons}>
      {answers.map((answer) => (
        <Button key={answer.label} {...answer} style={styles.button} />
      ))}
      {canKeepAll && entryCount > promptCount && (
        <Button
          label="Keep all the rest"
          variant="plain"
          style={styles.button}
          onPress={() =>
            void submitChange(
              { type: 'keepAllOnPile' },
              { onSaved: () => endRound(moves) },
            )
          }
        />
      )}
      <Button
        label="Later"
        variant="plain"
        style={styles.button}
        onPress={() => endRound(moves)}
      />
    </View>
  );

  return (
    <Sheet
      title="Still want to read it?"
      onClose={() => endRound(moves)}
      footer={buttons}
    >
      {moves.slice(-MAX_UNDO_COUNT).map((move) => (
        <Notice
          key={move.entryId}
          message={move.message}
          action={
            <Button
              label="Undo"
              variant="plain"
              isCompact
              onPress={() => undoMove(move)}
            />
          }
        />
      ))}
      <PromptedBook
        entry={entry}
        promptNumber={promptNumber}
        promptCount={promptCount}
      />
      {warning !== null && <Notice message={warning} />}
      <InlineRefusal refusal={refusal} />
    </Sheet>
  );
}
