import type { Book } from '@book-lovers/core/books/book';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';
import { TARGET_LABELS, type EntryOptions } from './entry-options';

/** The props of every component that ends in adding a book. */
export interface AddFlowProps {
  initialOptions: EntryOptions;
  onAdded: (book: Book, options: EntryOptions) => void;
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
  const { addBook } = useWheelActions();
  const [options, setOptions] = useState(initialOptions);
  const addition = useMutation({
    mutationFn: (book: Book) => addBook({ book, ...options }),
    onSuccess({ refusal }, book) {
      if (refusal === null) {
        onAdded(book, options);
      }
    },
  });
  return {
    options,
    setOptions,
    submitLabel: TARGET_LABELS[options.state].action,
    submitBook: addition.mutate,
    isSubmitting: addition.isPending,
    refusal: addition.data?.refusal ?? null,
  };
}
