import { hasColumn } from '@book-lovers/core/imports/import-record';
import {
  assignColumn,
  isHeaderIncluded,
  listSheetColumns,
  setHeaderIncluded,
  type SheetColumn,
} from '@book-lovers/core/imports/sheet-columns';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../ui/controls/button';
import { Icon } from '../../../../ui/controls/icon';
import { ListRow } from '../../../../ui/controls/list-row';
import { SwitchRow } from '../../../../ui/controls/switch-row';
import { Text } from '../../../../ui/controls/text';
import { Notice } from '../../../../ui/layout/notice';
import { Screen } from '../../../../ui/layout/screen';
import { StepHeading } from '../../../../ui/layout/step-heading';
import { Sheet } from '../../../../ui/overlays/sheet';
import { SPACING } from '../../../../ui/theme';
import { RadioList } from '../radio-list';
import {
  getFileErrorMessage,
  useReadRows,
  type ImportFile,
  type TableFile,
} from '../use-import-file';
import { FIELD_OPTIONS, getFieldLabel } from './column-labels';

const styles = StyleSheet.create({
  field: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  fieldLabel: { flexShrink: 1 },
});

interface ColumnRowProps {
  column: SheetColumn;
  onPress: () => void;
}

function ColumnRow({ column, onPress }: ColumnRowProps): ReactNode {
  const label = getFieldLabel(column.field);
  const color = column.field ? 'pile' : 'textMuted';
  return (
    <ListRow
      aria-label={`${column.name}: ${label}`}
      onPress={onPress}
      trailing={
        <View style={styles.field}>
          <Text variant="label" color={color} style={styles.fieldLabel}>
            {label}
          </Text>
          <Icon glyph={ChevronDown} size={16} color={color} />
        </View>
      }
    >
      <Text variant="name" numberOfLines={2}>
        {column.name}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {column.example}
      </Text>
    </ListRow>
  );
}

interface ImportColumnsProps {
  file: TableFile;
  onFileRead: (file: ImportFile) => void;
  onCancel: () => void;
}

/** Asks which column of a member's own sheet holds which field. */
export function ImportColumns({
  file,
  onFileRead,
  onCancel,
}: ImportColumnsProps): ReactNode {
  const [table, setTable] = useState(file.table);
  const [editedColumn, setEditedColumn] = useState<SheetColumn | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: useReadRows(),
  });
  const hasTitles = hasColumn(table, 'title') || hasColumn(table, 'isbn');
  // Back returns to the first step instead of leaving the screen.
  usePreventRemove(true, onCancel);

  return (
    <Screen
      title="Import"
      subtitle={file.name}
      isScrollable
      footer={
        <>
          {error && (
            <Notice tone="error" message={getFileErrorMessage(error)} />
          )}
          {!hasTitles && (
            <Text variant="caption" color="textMuted" align="center">
              Choose the column that holds the titles.
            </Text>
          )}
          <Button
            label="Continue"
            isDisabled={!hasTitles}
            isBusy={isPending}
            onPress={() =>
              mutate({ name: file.name, table }, { onSuccess: onFileRead })
            }
          />
        </>
      }
    >
      <StepHeading
        title="Which column is which?"
        message="Books need a title, and match best with an author."
      />
      <View>
        {listSheetColumns(table).map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            onPress={() => setEditedColumn(column)}
          />
        ))}
        <SwitchRow
          label="The first row is a book too"
          description="For a sheet without column names."
          value={isHeaderIncluded(table)}
          onValueChange={(isIncluded) =>
            setTable(setHeaderIncluded(table, isIncluded))
          }
        />
      </View>
      {editedColumn && (
        <Sheet title={editedColumn.name} onClose={() => setEditedColumn(null)}>
          <RadioList
            label="This column holds"
            options={FIELD_OPTIONS}
            value={editedColumn.field}
            onChange={(field) => {
              setTable(assignColumn(table, editedColumn.index, field));
              setEditedColumn(null);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
