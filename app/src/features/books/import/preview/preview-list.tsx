import { groupRows } from '@book-lovers/core/imports/group-rows';
import { formatNumber } from '@book-lovers/core/text/format-count';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../../../ui/controls/button';
import { LIST_WINDOW_SIZE } from '../../../../ui/theme';
import type { ChoiceSubject } from './choice-controls';
import { ChoiceSheet } from './choice-sheet';
import { GroupHeader } from './group-header';
import { listPreviewItems, type PreviewItem } from './preview-items';
import { PreviewOptions } from './preview-options';
import { PreviewRow } from './preview-row';
import type { ImportDraft } from './use-import-draft';

interface PreviewListProps {
  draft: ImportDraft;
  columnsRow: ReactNode;
}

export function PreviewList({
  draft,
  columnsRow,
}: PreviewListProps): ReactNode {
  const { rows } = draft.contents;
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [editedSubject, setEditedSubject] = useState<ChoiceSubject | null>(
    null,
  );
  const items = useMemo(
    () => listPreviewItems(groupRows(rows), expandedKeys),
    [rows, expandedKeys],
  );
  const choiceProps = { draft, onEdit: setEditedSubject };

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    switch (item.type) {
      case 'group':
        return <GroupHeader group={item.group} {...choiceProps} />;
      case 'row':
        return <PreviewRow rowIndex={item.rowIndex} {...choiceProps} />;
      case 'expander':
        return (
          <Button
            label={`Show all ${formatNumber(item.group.rowIndexes.length)}`}
            variant="plain"
            onPress={() => setExpandedKeys([...expandedKeys, item.group.key])}
          />
        );
    }
  }

  return (
    <>
      <FlatList
        data={items}
        extraData={draft}
        keyExtractor={(item) => item.key}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={renderItem}
        ListHeaderComponent={
          <PreviewOptions columnsRow={columnsRow} {...choiceProps} />
        }
      />
      {editedSubject && (
        <ChoiceSheet
          subject={editedSubject}
          draft={draft}
          onClose={() => setEditedSubject(null)}
        />
      )}
    </>
  );
}
