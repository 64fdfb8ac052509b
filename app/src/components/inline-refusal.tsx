import type { Refusal } from '@book-lovers/core/wheel/refusals';
import { useState, type ReactNode } from 'react';
import { useSubmitChange } from '../state/wheel/use-submit-change';
import { Notice } from '../ui/layout/notice';

interface InlineSubmit {
  submitChange: ReturnType<typeof useSubmitChange>;
  /** The refusal of the latest change, or null. */
  refusal: Refusal | null;
}

/** `useSubmitChange` for a sheet or a card, which would cover a refusal's toast. */
export function useInlineSubmit(): InlineSubmit {
  const submitChange = useSubmitChange();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  return {
    refusal,
    submitChange: (input, options) => {
      setRefusal(null);
      return submitChange(input, { ...options, onRefusal: setRefusal });
    },
  };
}

export function InlineRefusal({
  refusal,
}: {
  refusal: Refusal | null;
}): ReactNode {
  return refusal && <Notice tone="error" message={refusal.message} />;
}
