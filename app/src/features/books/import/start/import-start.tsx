import { ImportFileError } from '@book-lovers/core/imports/import-file-error';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../ui/controls/button';
import { Notice } from '../../../../ui/layout/notice';
import { Screen } from '../../../../ui/layout/screen';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import { Text } from '../../../../ui/controls/text';
import { OfflineNotice } from '../../../../components/offline-notice';
import { usePickImportFile, type ImportFile } from '../use-pick-import-file';
import { ExportGuides } from './export-guides';
import { PastImports } from './past-imports';

function getFileErrorMessage(error: Error): string {
  return error instanceof ImportFileError
    ? error.message
    : "That file couldn't be opened. Save it to this device and try again.";
}

interface ImportStartProps {
  onFileRead: (file: ImportFile) => void;
}

export function ImportStart({ onFileRead }: ImportStartProps): ReactNode {
  const { mutate: pickFile, isPending, error } = usePickImportFile(onFileRead);
  return (
    <Screen
      title="Import"
      isScrollable
      footer={
        <>
          {error && (
            <Notice tone="error" message={getFileErrorMessage(error)} />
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
          Export them from your old reading app, then choose which ones come
          along.
        </Text>
      </View>
      <ExportGuides />
      <View>
        <SectionHeading title="Who will see them" />
        <Text color="textMuted">
          Signed-in members can see the books on your wheel, except those you
          mark private. Your reviews, ratings and notes never leave this device.
        </Text>
      </View>
      <PastImports />
    </Screen>
  );
}
