import {
  DETAIL_KINDS,
  countDetails,
  type DetailKind,
} from '@book-lovers/core/imports/build-entries';
import type { ImportRow } from '@book-lovers/core/imports/read-rows';
import type { RowChoice } from '@book-lovers/core/imports/row-choices';
import { formatCount } from '@book-lovers/core/text/format-count';
import { isEntryVisible } from '@book-lovers/core/wheel/entry-policy';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentMember } from '../../../../state/session/use-current-member';
import { Button } from '../../../../ui/controls/button';
import { MenuRow } from '../../../../ui/controls/list-row';
import { SwitchRow } from '../../../../ui/controls/switch-row';
import { Sheet } from '../../../../ui/overlays/sheet';
import type { ImportDraft } from './use-import-draft';

const NOUNS: Record<DetailKind, string> = {
  ratings: 'rating',
  reviews: 'review',
  notes: 'note',
  tags: 'tag',
  earlierReads: 'earlier read',
};

interface Detail {
  kind: DetailKind;
  /** Such as "12 reviews". */
  label: string;
  /** How many of them other members will see. */
  visibleCount: number;
}

function isShown(
  { details }: ImportRow,
  kind: DetailKind,
  showsRatings: boolean,
): boolean {
  return {
    ratings: showsRatings,
    reviews: details.isReviewShared,
    notes: details.isNoteShared,
    tags: false,
    earlierReads: false,
  }[kind];
}

/** Lists the kinds of detail that the selected rows have. */
function listDetails(
  rows: ImportRow[],
  choices: RowChoice[],
  {
    isAllPrivate,
    showsRatings,
  }: { isAllPrivate: boolean; showsRatings: boolean },
): Detail[] {
  const selection = rows.flatMap((row, rowIndex) => {
    const { isSelected, target, isPrivate } = choices[rowIndex] ?? {};
    return isSelected && target
      ? { row, state: target, isPrivate: isAllPrivate || isPrivate === true }
      : [];
  });
  return DETAIL_KINDS.flatMap((kind) => {
    const items = selection.filter(
      ({ row, state }) => countDetails(row, state, kind) > 0,
    );
    const count =
      kind === 'tags'
        ? new Set(items.flatMap(({ row }) => row.details.tags)).size
        : items.reduce(
            (sum, { row, state }) => sum + countDetails(row, state, kind),
            0,
          );
    const visibleItems = items.filter(
      (item) => isEntryVisible(item) && isShown(item.row, kind, showsRatings),
    );
    return count > 0
      ? {
          kind,
          label: formatCount(count, NOUNS[kind]),
          visibleCount: visibleItems.length,
        }
      : [];
  });
}

function summarizeDetails(details: Detail[]): string {
  if (details.length === 0) {
    return 'Only the books and their dates.';
  }
  const labels = details.map(({ label }) => label).join(', ');
  const visibleLabels = details
    .filter(({ visibleCount }) => visibleCount > 0)
    .map(({ kind, visibleCount }) => formatCount(visibleCount, NOUNS[kind]));
  return visibleLabels.length > 0
    ? `${labels}. Of these, members will see ${visibleLabels.join(' and ')}.`
    : `${labels}. Only you will see these.`;
}

function describeAudience({ kind, visibleCount }: Detail): string {
  if (visibleCount > 0) {
    return kind === 'ratings'
      ? 'Members see them, except on private books.'
      : `Members see the ${formatCount(visibleCount, NOUNS[kind])} that you had shown.`;
  }
  return kind === 'reviews' || kind === 'notes'
    ? 'Only you see them, until you show one.'
    : 'Only you see them.';
}

/** Says what the selected rows bring besides their books, and who will see it. */
export function PreviewDetails({ draft }: { draft: ImportDraft }): ReactNode {
  const { showsRatings } = useCurrentMember();
  const [isOpen, setIsOpen] = useState(false);
  const { contents, choices, options, updateOptions } = draft;
  const { isAllPrivate, omittedKinds } = options;
  const details = useMemo(
    () => listDetails(contents.rows, choices, { isAllPrivate, showsRatings }),
    [contents, choices, isAllPrivate, showsRatings],
  );
  const isIncluded = ({ kind }: Detail): boolean =>
    !omittedKinds.includes(kind);
  const closeSheet = (): void => setIsOpen(false);

  function setIncluded({ kind }: Detail, shouldInclude: boolean): void {
    const otherKinds = omittedKinds.filter((other) => other !== kind);
    updateOptions({
      omittedKinds: shouldInclude ? otherKinds : [...otherKinds, kind],
    });
  }

  if (details.length === 0) {
    return null;
  }
  return (
    <>
      <MenuRow
        label="What comes along"
        description={summarizeDetails(details.filter(isIncluded))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="What comes along"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <View>
            {details.map((detail) => (
              <SwitchRow
                key={detail.kind}
                label={detail.label}
                description={
                  isIncluded(detail)
                    ? describeAudience(detail)
                    : 'Left out. They stay on this device.'
                }
                value={isIncluded(detail)}
                onValueChange={(value) => setIncluded(detail, value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
