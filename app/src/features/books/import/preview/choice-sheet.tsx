import {
  summarizeChoices,
  type RowChoice,
} from '@book-lovers/core/imports/row-choices';
import { formatCount } from '@book-lovers/core/text/format-count';
import { SHORT_STATE_LABELS } from '../../../../components/wheel-labels';
import { ENTRY_STATES } from '@book-lovers/core/wheel/wheel-entry';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../ui/controls/button';
import { Sheet } from '../../../../ui/overlays/sheet';
import { SwitchRow } from '../../../../ui/controls/switch-row';
import { Text } from '../../../../ui/controls/text';
import { RadioList } from '../radio-list';
import type { ChoiceSubject } from './choice-controls';
import type { ImportDraft } from './use-import-draft';

const TARGET_OPTIONS = ENTRY_STATES.map((state) => ({
  value: state,
  label: SHORT_STATE_LABELS[state],
}));

interface ChoiceSheetProps {
  subject: ChoiceSubject;
  draft: ImportDraft;
  onClose: () => void;
}

/** Edits the target and the privacy of a row or a group. */
export function ChoiceSheet({
  subject: { title, rowIndexes },
  draft,
  onClose,
}: ChoiceSheetProps): ReactNode {
  const summary = summarizeChoices(draft.choices, rowIndexes);
  const initialTarget = summary.target === 'mixed' ? null : summary.target;
  const [target, setTarget] = useState(initialTarget);
  const [isPrivate, setIsPrivate] = useState(summary.isPrivate);
  const { isAllPrivate } = draft.options;

  /** Applies only what changed, so that a group's private rows stay private. */
  function saveChanges(): void {
    const change: Partial<RowChoice> = {};
    if (target !== initialTarget) {
      change.target = target;
    }
    if (summary.hasMissingTarget && target !== null) {
      change.isSelected = true;
    }
    if (isPrivate !== summary.isPrivate) {
      change.isPrivate = isPrivate;
    }
    if (Object.keys(change).length > 0) {
      draft.updateRows(rowIndexes, change);
    }
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={saveChanges} />}
    >
      <Text color="textMuted">
        {rowIndexes.length === 1
          ? 'Where should this book go?'
          : `Where should these ${formatCount(rowIndexes.length, 'book')} go?`}
      </Text>
      <RadioList
        label="Add to"
        options={TARGET_OPTIONS}
        value={target}
        onChange={setTarget}
      />
      <SwitchRow
        label="Private"
        description={
          isAllPrivate
            ? 'This whole import is private.'
            : 'Only you will see private books.'
        }
        icon={Lock}
        value={isPrivate || isAllPrivate}
        isDisabled={isAllPrivate}
        onValueChange={setIsPrivate}
      />
    </Sheet>
  );
}
