import {
  DETAIL_KINDS,
  hasDetail,
  type DetailKind,
} from '@book-lovers/core/imports/build-entries';
import type { ImportRow } from '@book-lovers/core/imports/read-rows';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentMember } from '../../../../state/session/use-current-member';
import { SwitchRow } from '../../../../ui/controls/switch-row';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import type { ImportDraft } from './use-import-draft';

const LABEL_FORMATTERS: Record<DetailKind, (rowCount: number) => string> = {
  ratings: (rowCount) => formatCount(rowCount, 'rating'),
  reviews: (rowCount) => formatCount(rowCount, 'review'),
  notes: (rowCount) => formatCount(rowCount, 'note'),
  tags: (rowCount) => `Tags on ${formatCount(rowCount, 'book')}`,
  earlierReads: (rowCount) =>
    `Earlier reads of ${formatCount(rowCount, 'book')}`,
};

function describeTextAudience(sharedCount: number): string {
  return sharedCount > 0
    ? `Members will see the ${sharedCount} that you had shown.`
    : 'Only you, until you choose to show one.';
}

function describeAudience(
  kind: DetailKind,
  rows: ImportRow[],
  {
    isAllPrivate,
    showsRatings,
  }: { isAllPrivate: boolean; showsRatings: boolean },
): string {
  if (isAllPrivate) {
    return 'Only you.';
  }
  switch (kind) {
    case 'ratings':
      return showsRatings
        ? 'Members see them, except on private books.'
        : 'Only you, while "Show my ratings" is off.';
    case 'reviews':
      return describeTextAudience(
        rows.filter((row) => row.details.isReviewShared).length,
      );
    case 'notes':
      return describeTextAudience(
        rows.filter((row) => row.details.isNoteShared).length,
      );
    case 'tags':
    case 'earlierReads':
      return 'Only you.';
  }
}

/** Lists what the selected rows bring besides their books, and who will see it. */
export function PreviewDetails({ draft }: { draft: ImportDraft }): ReactNode {
  const { showsRatings } = useCurrentMember();
  const { contents, choices, options, updateOptions } = draft;
  const { isAllPrivate, omittedKinds } = options;
  const details = useMemo(
    () =>
      DETAIL_KINDS.map((kind) => ({
        kind,
        rows: contents.rows.filter((row, rowIndex) => {
          const choice = choices[rowIndex];
          return (
            choice?.isSelected &&
            choice.target &&
            hasDetail(row, choice.target, kind)
          );
        }),
      })).filter(({ rows }) => rows.length > 0),
    [contents, choices],
  );

  function setIncluded(kind: DetailKind, isIncluded: boolean): void {
    const otherKinds = omittedKinds.filter((other) => other !== kind);
    updateOptions({
      omittedKinds: isIncluded ? otherKinds : [...otherKinds, kind],
    });
  }

  if (details.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title="What comes along, and who sees it" />
      {details.map(({ kind, rows }) => {
        const isIncluded = !omittedKinds.includes(kind);
        return (
          <SwitchRow
            key={kind}
            label={LABEL_FORMATTERS[kind](rows.length)}
            description={
              isIncluded
                ? describeAudience(kind, rows, { isAllPrivate, showsRatings })
                : 'Left out. They stay on this device.'
            }
            value={isIncluded}
            onValueChange={(value) => setIncluded(kind, value)}
          />
        );
      })}
    </View>
  );
}
