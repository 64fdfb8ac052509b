import type { Book } from '@book-lovers/core/books/book';
import type { SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { getCoverDesign } from '../../../../ui/cover/cover-design';
import { MAX_SPINE_OFFSET } from '../geometry/rim-geometry';
import {
  getEntryMarks,
  listRimWindow,
  type EntryMarks,
  type WheelContents,
} from '../wheel-contents';
import { getSpineHeightRatio } from './spine-design';
import { renderSpineImage } from './spine-image';
import { useSpineFonts, type SpineFonts } from './use-spine-fonts';

/** The margin covers the books that a fling passes between two renders. */
const WINDOW_RADIUS = MAX_SPINE_OFFSET + 10;
const MAX_CACHED_SPINE_COUNT = 160;

interface SpineArtwork {
  image: SkImage | null;
  clothColor: string;
  heightRatio: number;
}

export type Spine = SpineArtwork & EntryMarks;

/** A least-recently-used cache. The garbage collector frees evicted images. */
function createArtworkCache(
  fonts: SpineFonts | null,
): (book: Book) => SpineArtwork {
  const cache = new Map<Book, SpineArtwork>();
  return (book) => {
    const artwork = cache.get(book) ?? {
      image: renderSpineImage(book, fonts),
      clothColor: getCoverDesign(book).palette.cloth,
      heightRatio: getSpineHeightRatio(book),
    };
    cache.delete(book);
    cache.set(book, artwork);
    const [oldestBook] = cache.keys();
    if (oldestBook && cache.size > MAX_CACHED_SPINE_COUNT) {
      cache.delete(oldestBook);
    }
    return artwork;
  };
}

/** The spines around `focusIndex`, by rim index. */
export function useSpines(
  contents: WheelContents,
  focusIndex: number,
): Record<number, Spine> {
  const fonts = useSpineFonts();
  const getArtwork = useMemo(() => createArtworkCache(fonts), [fonts]);
  return useMemo(
    () =>
      Object.fromEntries(
        listRimWindow(contents, focusIndex, WINDOW_RADIUS).map(
          ({ rimIndex, entry }) => [
            rimIndex,
            { ...getArtwork(entry.book), ...getEntryMarks(contents, entry) },
          ],
        ),
      ),
    [contents, focusIndex, getArtwork],
  );
}
