import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormScrollView } from '../../ui/forms/form-scroll-view';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { DetachIsbnForm } from './detach-isbn-form';
import { MergeBooksForm } from './merge-books-form';

const TOOL_OPTIONS = [
  { value: 'merge', label: 'Duplicates' },
  { value: 'detach', label: 'Wrong ISBN' },
] as const;

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
  },
});

export function BooksSection(): ReactNode {
  const [tool, setTool] = useState<'merge' | 'detach'>('merge');
  return (
    <FormScrollView contentContainerStyle={styles.content}>
      <SegmentedControl
        label="Problem"
        options={TOOL_OPTIONS}
        value={tool}
        onChange={setTool}
      />
      {tool === 'merge' ? <MergeBooksForm /> : <DetachIsbnForm />}
    </FormScrollView>
  );
}
