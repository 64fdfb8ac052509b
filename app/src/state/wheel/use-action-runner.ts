import { useState } from 'react';
import type { ActionResult } from './use-wheel-actions';

export interface ActionRunner {
  /** Why the latest action was refused, or null. */
  refusal: string | null;
  setRefusal: (refusal: string | null) => void;
  runAction: (result: ActionResult, onSuccess?: () => void) => void;
}

/** Holds a refusal for display inside a sheet, which would cover a toast. */
export function useActionRunner(): ActionRunner {
  const [refusal, setRefusal] = useState<string | null>(null);

  function runAction(result: ActionResult, onSuccess?: () => void): void {
    void result.then((newRefusal) => {
      setRefusal(newRefusal);
      if (newRefusal === null) {
        onSuccess?.();
      }
    });
  }

  return { refusal, setRefusal, runAction };
}
