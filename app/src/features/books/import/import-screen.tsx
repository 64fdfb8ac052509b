import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { ImportColumns } from './columns/import-columns';
import { ImportPreview } from './preview/import-preview';
import { ImportStart } from './start/import-start';
import { ImportSummary } from './summary/import-summary';
import type { ImportFile, TableFile } from './use-import-file';
import {
  useImportAttempts,
  type CompletedImport,
} from './use-import-mutations';

type Step =
  | { name: 'start' }
  | { name: 'columns'; file: TableFile }
  | { name: 'preview'; file: ImportFile }
  | { name: 'summary'; completedImport: CompletedImport };

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'start' });
  const attempts = useImportAttempts((completedImport) =>
    setStep({ name: 'summary', completedImport }),
  );

  function showStart(): void {
    attempts.reset();
    setStep({ name: 'start' });
  }

  function showColumns(file: TableFile): void {
    setStep({ name: 'columns', file });
  }

  function showPreview(file: ImportFile): void {
    setStep({ name: 'preview', file });
  }

  switch (step.name) {
    case 'start':
      return (
        <ImportStart onFileRead={showPreview} onColumnsUnknown={showColumns} />
      );
    case 'columns':
      return (
        <ImportColumns
          file={step.file}
          onFileRead={showPreview}
          onCancel={showStart}
        />
      );
    case 'preview':
      return (
        <ImportPreview
          file={step.file}
          attempts={attempts}
          onEditColumns={() => showColumns(step.file)}
          onCancel={showStart}
        />
      );
    case 'summary':
      // Both exits reset the stack, because onboarding may be beneath this screen.
      return (
        <ImportSummary
          completedImport={step.completedImport}
          attempts={attempts}
          onDone={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
          onChooseFive={() =>
            navigation.reset({
              index: 1,
              routes: [{ name: 'Tabs' }, { name: 'ChooseFive' }],
            })
          }
          onUndone={showStart}
        />
      );
  }
}
