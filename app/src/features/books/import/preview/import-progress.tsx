import { formatCount } from '@book-lovers/core/text/format-count';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../../ui/layout/empty-state';
import { LoadingState } from '../../../../ui/layout/loading-state';
import { Screen } from '../../../../ui/layout/screen';
import { useAnnouncement } from '../../../../ui/use-announcement';
import type { ImportStage } from '../use-import-mutations';

interface ImportProgressProps {
  stage: ImportStage;
  bookCount: number;
}

/** An import is one transaction, so its progress has stages and no percentage. */
export function ImportProgress({
  stage,
  bookCount,
}: ImportProgressProps): ReactNode {
  const content =
    stage === 'importing'
      ? {
          title: `Matching ${formatCount(bookCount, 'book')}`,
          message: 'Step 1 of 2',
        }
      : { title: 'Filling your wheel', message: 'Step 2 of 2' };
  useAnnouncement(content.title);
  return (
    <Screen title="Import">
      <EmptyState icon={LibraryBig} {...content}>
        <LoadingState />
      </EmptyState>
    </Screen>
  );
}
