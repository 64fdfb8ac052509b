import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell/routes';
import { ImportSummary, type CompletedImport } from './import-summary';
import { ImportPreview } from './preview/import-preview';
import { ImportStart } from './start/import-start';
import type { ImportFile } from './use-pick-import-file';

type Step =
  | { name: 'start' }
  | { name: 'preview'; file: ImportFile }
  | { name: 'summary'; completedImport: CompletedImport };

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'start' });

  function showStart(): void {
    setStep({ name: 'start' });
  }

  /** Resets the stack, because onboarding may be beneath this screen. */
  function showWheel(): void {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  switch (step.name) {
    case 'start':
      return (
        <ImportStart
          onFileRead={(file) => setStep({ name: 'preview', file })}
        />
      );
    case 'preview':
      return (
        <ImportPreview
          file={step.file}
          onImported={(completedImport) =>
            setStep({ name: 'summary', completedImport })
          }
          onCancel={showStart}
        />
      );
    case 'summary':
      return (
        <ImportSummary
          completedImport={step.completedImport}
          onDone={showWheel}
          onUndone={showStart}
        />
      );
  }
}
