import type { Book } from '@book-lovers/core/books/book';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevices } from '../../../devices/devices-context';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { TARGET_LABELS, type EntryOptions } from './entry-options';

/** The props of every component that ends in adding a book. */
export interface AddFlowProps {
  initialOptions: EntryOptions;
  onAdded: (book: Book, options: EntryOptions, entryId: string) => void;
}

interface AddForm {
  options: EntryOptions;
  setOptions: (options: EntryOptions) => void;
  submitLabel: string;
  submitBook: (book: Book) => void;
  isSubmitting: boolean;
  refusal: string | null;
}

export function useAddForm({ initialOptions, onAdded }: AddFlowProps): AddForm {
  const { createUuid } = useDevices();
  const submitChange = useSubmitChange();
  const [options, setOptions] = useState(initialOptions);
  const [refusal, setRefusal] = useState<string | null>(null);
  const addition = useMutation({
    mutationFn(book: Book) {
      const entryId = createUuid();
      setRefusal(null);
      return submitChange(
        { type: 'addBook', entryId, book, ...options },
        {
          onRefusal: ({ message }) => setRefusal(message),
          onSaved: () => onAdded(book, options, entryId),
        },
      );
    },
  });
  return {
    options,
    setOptions,
    submitLabel: TARGET_LABELS[options.state].action,
    submitBook: addition.mutate,
    isSubmitting: addition.isPending,
    refusal,
  };
}
