import { foldText } from '@book-lovers/core/books/search-tokens';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../ui/controls/button';
import { Chip, ChipGroup } from '../../../../ui/controls/chip';
import { SearchField } from '../../../../ui/forms/search-field';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import { Sheet } from '../../../../ui/overlays/sheet';
import type { DisplayedEntry } from '../wheel-contents';
import {
  applyListOptions,
  FILTER_NAMES,
  listFilterValues,
  type FilterName,
  type ListOptions,
  type SortOrder,
} from './list-options';

export const SORT_OPTIONS: { value: SortOrder; label: string }[] = [
  { value: 'wheel', label: 'As on the wheel' },
  { value: 'title', label: 'By title' },
  { value: 'author', label: 'By author' },
  { value: 'rating', label: 'Best rated' },
  { value: 'length', label: 'Shortest' },
];
const FILTER_TITLES: Record<FilterName, string> = {
  rating: 'Rating',
  tag: 'Tag',
  year: 'Year read',
  series: 'Series',
};
const COLLAPSED_VALUE_COUNT = 6;
/** Past this count, a search field finds the other values. */
const EXPANDED_VALUE_COUNT = 30;

interface FilterChipsProps {
  name: FilterName;
  entries: readonly DisplayedEntry[];
  selectedValue: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FilterChips({
  name,
  entries,
  selectedValue,
  onChange,
}: FilterChipsProps): ReactNode {
  const values = useMemo(
    () => listFilterValues(entries, name),
    [entries, name],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [text, setText] = useState('');
  if (values.length === 0) {
    return null;
  }
  const foldedText = foldText(text.trim());
  const shownValues = new Set(
    values
      .filter((value) => foldText(value).includes(foldedText))
      .slice(0, isExpanded ? EXPANDED_VALUE_COUNT : COLLAPSED_VALUE_COUNT)
      .concat(selectedValue ?? []),
  );

  return (
    <View>
      <SectionHeading title={FILTER_TITLES[name]} />
      {isExpanded && values.length > EXPANDED_VALUE_COUNT && (
        <SearchField
          label={`Find a ${name}`}
          value={text}
          onChangeText={setText}
        />
      )}
      <ChipGroup aria-label={FILTER_TITLES[name]}>
        {Array.from(shownValues, (value) => (
          <Chip
            key={value}
            role="checkbox"
            aria-checked={value === selectedValue}
            label={value}
            isSelected={value === selectedValue}
            onPress={() =>
              onChange(value === selectedValue ? undefined : value)
            }
          />
        ))}
        {!isExpanded && values.length > COLLAPSED_VALUE_COUNT && (
          <Button
            label={`All ${values.length}`}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

interface ListOptionsSheetProps {
  entries: readonly DisplayedEntry[];
  options: ListOptions;
  onChange: (options: ListOptions) => void;
  onClose: () => void;
}

export function ListOptionsSheet({
  entries,
  options,
  onChange,
  onClose,
}: ListOptionsSheetProps): ReactNode {
  const { sortOrder, filters } = options;
  const matchCount = applyListOptions(entries, {
    sortOrder: 'wheel',
    filters,
  }).length;
  return (
    <Sheet
      title="Sort and filter"
      onClose={onClose}
      footer={
        <Button
          label={`Show ${formatCount(matchCount, 'book')}`}
          onPress={onClose}
        />
      }
    >
      <View>
        <ChipGroup role="radiogroup" aria-label="Order">
          {SORT_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              aria-checked={value === sortOrder}
              label={label}
              isSelected={value === sortOrder}
              onPress={() => onChange({ sortOrder: value, filters })}
            />
          ))}
        </ChipGroup>
        {FILTER_NAMES.map((name) => (
          <FilterChips
            key={name}
            name={name}
            entries={entries}
            selectedValue={filters[name]}
            onChange={(value) =>
              onChange({ sortOrder, filters: { ...filters, [name]: value } })
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
