import { truncateKey } from '../search-tokens';
import { hasDifferentNumbers, isRange } from './numbers';
import type { ParsedTitle } from './parse-title';
import { containsWords, toSeriesName } from './phrase';
import { isSubtitleVariant } from './subtitles';
import { SERIES_WORDS } from './title-vocabulary';

const FIRST_VOLUME = '1';

export function isSameTitle(left: ParsedTitle, right: ParsedTitle): boolean {
  if (left.format !== right.format || left.insertions !== right.insertions) {
    return false;
  }
  if (isPrefixedWithSeries(left, right) || isPrefixedWithSeries(right, left)) {
    return true;
  }
  if (
    !isSameVolume(left, right) ||
    hasVolumeUnitConflict(left, right) ||
    isInOtherStoryArc(left, right) ||
    areBothSetAndDifferent(left.remarks, right.remarks)
  ) {
    return false;
  }
  return (
    getFullKey(left) === getFullKey(right) ||
    (left.main.key === right.main.key && hasCompatibleSubtitles(left, right))
  );
}

/** Whether the titles are provably two volumes, whatever their ISBNs say. */
export function isOtherVolume(left: ParsedTitle, right: ParsedTitle): boolean {
  const areComparable =
    left.main.key === right.main.key ||
    (getVolume(left) !== null && getVolume(right) !== null);
  if (areComparable) {
    return !isSameVolume(left, right);
  }
  return (
    left.series?.key === right.series?.key &&
    left.series?.position !== right.series?.position
  );
}

/** Whether `title` is `plainTitle` with a series note: "Dune (Dune, #1)" for "Dune". */
export function isSeriesFormOf(
  title: ParsedTitle,
  plainTitle: ParsedTitle,
): boolean {
  return (
    isNamedAfterSeries(title) &&
    isPlainTitle(plainTitle) &&
    getFullKey(title) === plainTitle.main.key
  );
}

export function isPlainTitle({
  subtitle,
  volume,
  series,
}: ParsedTitle): boolean {
  return subtitle === null && volume === null && series === null;
}

/** Returns index keys. Two titles that satisfy `isSameTitle` share at least one. */
export function getTitleKeys(title: ParsedTitle): string[] {
  const volume = getVolume(title) ?? FIRST_VOLUME;
  // The suffix keeps the volumes of a long series out of one bucket.
  const suffix = volume === FIRST_VOLUME ? '' : `#${volume}`;
  const keys = [title.main.key + suffix];
  if (title.volume === null) {
    // Puts "Saga (Saga, #2)" in the bucket of "Saga", for `isSeriesFormOf`.
    keys.push(title.main.key);
  }
  if (title.subtitle) {
    keys.push(
      getFullKey(title),
      getFullKey(title) + suffix,
      toSeriesName(title.main).key + title.subtitle.key,
    );
  }
  if (title.series) {
    keys.push(title.series.key + title.main.key);
  }
  return [...new Set(keys.map(truncateKey))];
}

export function getFullKey({ main, subtitle }: ParsedTitle): string {
  return main.key + (subtitle?.key ?? '');
}

/** "Mistborn: The Final Empire" against "The Final Empire (Mistborn, #1)". */
function isPrefixedWithSeries(
  prefixed: ParsedTitle,
  plain: ParsedTitle,
): boolean {
  return (
    prefixed.subtitle?.key === plain.main.key &&
    toSeriesName(prefixed.main).key === plain.series?.key &&
    plain.volume === null &&
    (prefixed.volume === null || prefixed.volume === plain.series.position)
  );
}

function isNamedAfterSeries({ main, series }: ParsedTitle): boolean {
  return main.key === series?.key;
}

/** In "Saga (Saga, #2)", only the series position tells the volume. */
function getVolume(title: ParsedTitle): string | null {
  const impliedVolume = isNamedAfterSeries(title)
    ? title.series?.position
    : null;
  return title.volume ?? impliedVolume ?? null;
}

function isSameVolume(left: ParsedTitle, right: ParsedTitle): boolean {
  if (
    hasSeriesConflict(left, right) ||
    hasDifferentNumbers(left.remarks, right.remarks)
  ) {
    return false;
  }
  return (
    getVolume(left) === getVolume(right) ||
    (canOmitVolume(left) && canOmitVolume(right))
  );
}

/**
 * Equal numbers can count different units: "Saga, Volume 1" is not "Saga: Book
 * One", and "Dune, Part One" is only a part of "Dune (Dune, #1)".
 */
function hasVolumeUnitConflict(left: ParsedTitle, right: ParsedTitle): boolean {
  const isOnlyOneNumbered = left.volume !== right.volume;
  return (
    areBothSetAndDifferent(left.volumeUnit, right.volumeUnit) ||
    (getVolume(left) === FIRST_VOLUME &&
      isOnlyOneNumbered &&
      !areBothSubtitled(left, right))
  );
}

function areBothSubtitled(left: ParsedTitle, right: ParsedTitle): boolean {
  return left.subtitle !== null && right.subtitle !== null;
}

function areBothSetAndDifferent(left: string, right: string): boolean {
  return left !== '' && right !== '' && left !== right;
}

/** "Dune (Dune, #1)" is usually written without a number. */
function canOmitVolume(title: ParsedTitle): boolean {
  const volume = getVolume(title) ?? FIRST_VOLUME;
  return title.volume === null && volume === FIRST_VOLUME;
}

/**
 * The arcs of a comic share a title such as "Tides, Vol. 4" or "Tides: The Last
 * Gull", and only the series note names the arc.
 */
function isInOtherStoryArc(left: ParsedTitle, right: ParsedTitle): boolean {
  const hasVolumeLabel = left.volumeUnit !== '' || right.volumeUnit !== '';
  return (
    (hasVolumeLabel || areBothSubtitled(left, right)) &&
    areBothSetAndDifferent(left.series?.key ?? '', right.series?.key ?? '')
  );
}

/**
 * Services number a series differently, so a different position is a conflict
 * only for a box set, or when the title may just name the series or a franchise.
 */
function hasSeriesConflict(left: ParsedTitle, right: ParsedTitle): boolean {
  if (
    !left.series ||
    !right.series ||
    left.series.position === right.series.position
  ) {
    return false;
  }
  return (
    isRange(left.series.position) ||
    isRange(right.series.position) ||
    areBothSubtitled(left, right) ||
    (left.series.key === right.series.key &&
      containsWords(left.main, left.series) &&
      containsWords(right.main, right.series))
  );
}

function hasCompatibleSubtitles(
  left: ParsedTitle,
  right: ParsedTitle,
): boolean {
  if (left.subtitle && right.subtitle) {
    return isSubtitleVariant(left.subtitle, right.subtitle);
  }
  return canOmitSubtitle(left, right) && canOmitSubtitle(right, left);
}

function canOmitSubtitle(title: ParsedTitle, other: ParsedTitle): boolean {
  const { subtitle, series, volume } = title;
  if (!subtitle || volume !== null) {
    return true;
  }
  if (series && isRange(series.position)) {
    return false;
  }
  // After the name of a series, a subtitle is likely to name one of its books.
  const isSeriesName =
    isNamedAfterSeries(title) ||
    isNamedAfterSeries(other) ||
    title.main.words.some((word) => SERIES_WORDS.has(word));
  return (
    subtitle.kind === 'explanation' ||
    (subtitle.kind === 'description' && !isSeriesName)
  );
}
