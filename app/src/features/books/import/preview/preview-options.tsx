import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import { listOmissions } from '@book-lovers/core/imports/import-notices';
import {
  parseDate,
  type DateOrder,
} from '@book-lovers/core/imports/parse-date';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../../ui/layout/notice';
import { SegmentedControl } from '../../../../ui/controls/segmented-control';
import { SwitchRow } from '../../../../ui/controls/switch-row';
import { Text } from '../../../../ui/controls/text';
import { SCREEN_MARGIN, SPACING } from '../../../../ui/theme';
import type { ChoiceProps } from './choice-controls';
import { PreviewDetails } from './preview-details';
import { SelectAll } from './select-all';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

const styles = StyleSheet.create({
  options: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});

/** Labels each order with the date that `dateText` is under it. */
function listDateOrderOptions(
  dateText: string,
): { value: DateOrder; label: string }[] {
  const candidates = parseDate(dateText);
  return DATE_ORDERS.flatMap((order) => {
    const date = candidates[order];
    return date ? { value: order, label: formatPartialDate(date) } : [];
  });
}

/** The questions and the options that apply to the whole file. */
export function PreviewOptions({
  draft,
  columnsRow,
  onEdit,
}: ChoiceProps & { columnsRow: ReactNode }): ReactNode {
  const { contents, options, updateOptions } = draft;
  const { rows, ambiguousDateText } = contents;
  const omissions = listOmissions(contents);
  const undecidedCount = draft.choices.filter(
    (choice) => choice.target === null,
  ).length;
  const ownEntries = [
    ...new Set(
      draft.ownEntries.filter(
        (entry, rowIndex) => entry && draft.choices[rowIndex]?.isSelected,
      ),
    ),
  ];
  const publicCount = ownEntries.filter((entry) => !entry?.isPrivate).length;
  return (
    <View style={styles.options}>
      {ambiguousDateText !== null && (
        <>
          <View>
            <Text variant="name">Which date is {ambiguousDateText}?</Text>
            <Text variant="caption" color="textMuted">
              We'll read every date that way. Without an answer, such dates stay
              empty.
            </Text>
          </View>
          <SegmentedControl
            label={`Which date is ${ambiguousDateText}?`}
            options={listDateOrderOptions(ambiguousDateText)}
            value={options.dateOrder}
            onChange={(dateOrder) => updateOptions({ dateOrder })}
          />
        </>
      )}
      {undecidedCount > 0 && (
        <Notice
          message={`To include ${formatCount(undecidedCount, 'book')} marked "Choose" below, pick where they go.`}
        />
      )}
      {omissions.length > 0 && <Notice message={omissions.join(' ')} />}
      <View>
        {columnsRow}
        <PreviewDetails draft={draft} />
        <SwitchRow
          label="Keep all private"
          description={
            options.isAllPrivate && publicCount > 0
              ? `This includes ${formatCount(publicCount, 'book')} that members can see on your wheel now.`
              : "Members can see books that aren't private."
          }
          value={options.isAllPrivate}
          onValueChange={(isAllPrivate) => updateOptions({ isAllPrivate })}
        />
        {rows.some((row) => row.goodreadsPosition !== null) && (
          <SwitchRow
            label="My Goodreads order"
            description="Orders the pile like your to-read list, instead of newest first."
            value={options.pileOrder === 'goodreads'}
            onValueChange={(isOn) =>
              updateOptions({ pileOrder: isOn ? 'goodreads' : 'file' })
            }
          />
        )}
        {ownEntries.length > 0 && (
          <SwitchRow
            label="Fill in what's missing"
            description={`For ${formatCount(ownEntries.length, 'book')} that you already have. Nothing of yours is replaced.`}
            value={options.shouldFillIn}
            onValueChange={(shouldFillIn) => updateOptions({ shouldFillIn })}
          />
        )}
        <SelectAll draft={draft} onEdit={onEdit} />
      </View>
    </View>
  );
}
