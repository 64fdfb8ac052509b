import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../ui/controls/button';
import { Notice } from '../../../../ui/layout/notice';
import { Screen } from '../../../../ui/layout/screen';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import { Text } from '../../../../ui/controls/text';
import { OfflineNotice } from '../../../../components/offline-notice';
import {
  getFileErrorMessage,
  usePickImportFile,
  type FileHandlers,
} from '../use-import-file';
import { useLatestImportFailure } from '../use-import-mutations';
import { ExportGuides } from './export-guides';
import { PastImports } from './past-imports';

export function ImportStart(handlers: FileHandlers): ReactNode {
  const { mutate: pickFile, isPending, error } = usePickImportFile(handlers);
  const importFailure = useLatestImportFailure();
  const errorMessage = error ? getFileErrorMessage(error) : importFailure;
  return (
    <Screen
      title="Import"
      isScrollable
      footer={
        <>
          {errorMessage !== null && (
            <Notice tone="error" message={errorMessage} />
          )}
          <Button
            label="Choose a CSV file"
            icon={FileUp}
            isBusy={isPending}
            onPress={pickFile}
          />
        </>
      }
    >
      <OfflineNotice detail="You can preview a file now and import it once you're back online." />
      <View>
        <Text role="heading" variant="title">
          Bring your books
        </Text>
        <Text variant="prose" color="textMuted">
          Export them from your old reading app. Your ratings, reviews, tags and
          re-reads can come too.
        </Text>
      </View>
      <ExportGuides />
      <View>
        <SectionHeading title="Who will see them" />
        <Text color="textMuted">
          Signed-in members can see the books on your wheel and your ratings,
          except on books that you mark private. Reviews and notes from another
          app stay private until you show them. You choose what comes along
          before anything is saved.
        </Text>
      </View>
      <PastImports />
    </Screen>
  );
}
