import { foldText } from '@book-lovers/core/books/search-tokens';
import { tagsSchema } from '@book-lovers/core/wheel/entry-schemas';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { useWheel } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Chip, ChipGroup } from '../../../ui/controls/chip';
import { FormSheet } from '../../../ui/forms/form-sheet';
import { TextField } from '../../../ui/forms/text-field';
import { listFilterValues } from '../view/list/list-options';
import { listEntries } from '../view/wheel-contents';
import type { EditorProps } from './sheet-props';

const MAX_SUGGESTION_COUNT = 12;

/** Each tag is saved as it is added or removed. */
export function TagsSheet({ entry, onClose }: EditorProps): ReactNode {
  const wheel = useWheel();
  const { submitChange, refusal } = useInlineSubmit();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const knownTags = useMemo(
    () => listFilterValues(listEntries(wheel), 'tag'),
    [wheel],
  );
  const foldedText = foldText(text.trim());
  const suggestedTags = knownTags
    .filter(
      (tag) => !entry.tags.includes(tag) && foldText(tag).includes(foldedText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  const typedTags = text
    .split(',')
    .map((tag) => tag.trim())
    .filter((tag) => tag !== '')
    .map(
      (tag) =>
        knownTags.find((known) => known.toLowerCase() === tag.toLowerCase()) ??
        tag,
    );

  function addTags(tags: string[], onSaved: () => void): void {
    const { data: added, error } = tagsSchema.safeParse(tags);
    setErrorMessage(error?.issues[0]?.message);
    if (tags.length === 0) {
      onSaved();
    } else if (added) {
      void submitChange(
        { type: 'setTags', entryId: entry.id, added },
        { onSaved },
      );
    }
  }

  return (
    <FormSheet
      title="Tags"
      hasUnsavedText={typedTags.length > 0}
      onClose={onClose}
      footer={
        <>
          <InlineRefusal refusal={refusal} />
          <Button label="Done" onPress={() => addTags(typedTags, onClose)} />
        </>
      }
    >
      <ChipGroup aria-label="This book's tags">
        {entry.tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={`Remove tag ${tag}`}
            icon={X}
            isSelected
            onPress={() =>
              void submitChange({
                type: 'setTags',
                entryId: entry.id,
                removed: [tag],
              })
            }
          />
        ))}
      </ChipGroup>
      <TextField
        label="Add a tag"
        placeholder="book club, comfort read"
        hint="Only you see your tags."
        error={errorMessage}
        autoCapitalize="none"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => addTags(typedTags, () => setText(''))}
      />
      <ChipGroup aria-label="Your other tags">
        {suggestedTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={`Add tag ${tag}`}
            icon={Plus}
            onPress={() => addTags([tag], () => setText(''))}
          />
        ))}
      </ChipGroup>
    </FormSheet>
  );
}
