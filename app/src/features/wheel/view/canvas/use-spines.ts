import type { Book } from '@book-lovers/core/books/book';
import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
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
/** Covers the window after the longest fling, in either direction. */
const PRERENDER_RADIUS = WINDOW_RADIUS + 48;
const PRERENDER_DELAY_MS = 500;
const PRERENDER_INTERVAL_MS = 16;
const MAX_CACHED_SPINE_COUNT = 240;

interface SpineArtwork {
  image: SkImage | null;
  clothColor: string;
  heightRatio: number;
}

export type Spine = SpineArtwork & EntryMarks;

interface ArtworkCache {
  getArtwork: (book: Book) => SpineArtwork;
  hasArtwork: (book: Book) => boolean;
}

/** A least-recently-used cache. The garbage collector frees evicted images. */
function createArtworkCache(fonts: SpineFonts | null): ArtworkCache {
  const cache = new Map<Book, SpineArtwork>();

  function renderArtwork(book: Book): SpineArtwork {
    const { palette } = getCoverDesign(book);
    return {
      image: renderSpineImage(book, palette, fonts),
      clothColor: palette.cloth,
      heightRatio: getSpineHeightRatio(book),
    };
  }

  return {
    hasArtwork: (book) => cache.has(book),
    getArtwork(book) {
      const artwork = cache.get(book) ?? renderArtwork(book);
      cache.delete(book);
      cache.set(book, artwork);
      const [oldestBook] = cache.keys();
      if (oldestBook && cache.size > MAX_CACHED_SPINE_COUNT) {
        cache.delete(oldestBook);
      }
      return artwork;
    },
  };
}

/** While the wheel rests, rasterizes the spines that the next fling can reach, nearest first. */
function usePrerenderedSpines(
  contents: WheelContents,
  focusIndex: number,
  cache: ArtworkCache,
): void {
  useEffect(() => {
    function renderNextSpine(): void {
      const [item] = listRimWindow(contents, focusIndex, PRERENDER_RADIUS)
        .filter(({ entry }) => !cache.hasArtwork(entry.book))
        .sort(
          (a, b) =>
            Math.abs(a.rimIndex - focusIndex) -
            Math.abs(b.rimIndex - focusIndex),
        );
      if (item) {
        cache.getArtwork(item.entry.book);
        timer = setTimeout(renderNextSpine, PRERENDER_INTERVAL_MS);
      }
    }

    let timer = setTimeout(renderNextSpine, PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cache, contents, focusIndex]);
}

/** The spines around `focusIndex`, by rim index. */
export function useSpines(
  contents: WheelContents,
  focusIndex: number,
): Record<number, Spine> {
  const fonts = useSpineFonts();
  const cache = useMemo(() => createArtworkCache(fonts), [fonts]);
  usePrerenderedSpines(contents, focusIndex, cache);
  return useMemo(
    () =>
      Object.fromEntries(
        listRimWindow(contents, focusIndex, WINDOW_RADIUS).map(
          ({ rimIndex, entry }) => [
            rimIndex,
            {
              ...cache.getArtwork(entry.book),
              ...getEntryMarks(contents, entry),
            },
          ],
        ),
      ),
    [cache, contents, focusIndex],
  );
}
