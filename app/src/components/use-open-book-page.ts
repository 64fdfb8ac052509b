import type { Book } from '@book-lovers/core/books/book';
import { StackActions, useNavigation } from '@react-navigation/native';

type BookIdentity = Pick<Book, 'id' | 'workKey'>;

/** False for a member-made book that has not reached the server yet. */
export function hasBookPage({ id, workKey }: BookIdentity): boolean {
  return id !== null || workKey !== null;
}

export function useOpenBookPage(): (book: BookIdentity) => void {
  const navigation = useNavigation();
  return ({ id, workKey }) => {
    const bookKey = id ?? workKey;
    if (bookKey !== null) {
      // A push, so that Back returns from one book's page to the previous one.
      navigation.dispatch(StackActions.push('BookPage', { bookKey }));
    }
  };
}
