import type { Book } from '@book-lovers/core/books/book';
import { Image } from 'expo-image';
import { memo, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServerUrlContext } from '../server-url-context';
import { COVER_SIZE, type CoverSubject } from './cover-design';
import { getCoverSource } from './cover-source';
import { DrawnCover } from './drawn-cover';

export const COVER_ASPECT_RATIO = COVER_SIZE.width / COVER_SIZE.height;

const styles = StyleSheet.create({
  cover: { borderRadius: 2, overflow: 'hidden', pointerEvents: 'none' },
});

interface CoverProps {
  book: CoverSubject & Pick<Book, 'coverUrl'>;
  width: number;
}

/**
 * Decorative: the row or button around it carries the label. An image lies over
 * the drawn cover, which therefore shows while it loads and if it fails.
 */
export const Cover = memo(function Cover({
  book,
  width,
}: CoverProps): ReactNode {
  const source = getCoverSource(book.coverUrl, useContext(ServerUrlContext));
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width / COVER_ASPECT_RATIO }]}
    >
      <DrawnCover book={book} width={width} />
      {source !== null && (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={book.coverUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
