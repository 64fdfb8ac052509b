import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { FONTS } from '../theme';
import {
  COVER_SIZE,
  getCoverDesign,
  HINGE_LAYERS,
  layOutAuthor,
  layOutTitle,
  TEXT_CENTER_X,
  type CoverText,
} from './cover-design';
import { LINE_HEIGHT_RATIO } from './fit-text';

const VIEW_BOX = `0 0 ${COVER_SIZE.width} ${COVER_SIZE.height}`;
/** On a narrower cover the author's name is illegible. */
const MIN_WIDTH_WITH_AUTHOR = 60;

const styles = StyleSheet.create({
  lettering: {
    position: 'absolute',
    fontFamily: FONTS.serifBold,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
});

interface LetteringProps {
  text: CoverText;
  color: string;
  scale: number;
}

function Lettering({ text, color, scale }: LetteringProps): ReactNode {
  const fontSize = text.fontSize * scale;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  // The box is twice the cover's width, so the platform never rewraps a line.
  // Its padding keeps Android from clipping ascenders at this line height.
  const box = {
    left: (TEXT_CENTER_X - COVER_SIZE.width) * scale,
    width: 2 * COVER_SIZE.width * scale,
    top: text.centerY * scale - (text.lines.length * lineHeight + fontSize) / 2,
    paddingVertical: fontSize / 2,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[styles.lettering, box, { color, fontSize, lineHeight }]}
    >
      {text.lines.join('\n')}
    </Text>
  );
}

interface DrawnCoverProps {
  book: Pick<Book, 'title' | 'authors'>;
  width: number;
}

export function DrawnCover({ book, width }: DrawnCoverProps): ReactNode {
  const { palette, motif } = getCoverDesign(book);
  const scale = width / COVER_SIZE.width;
  return (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        preserveAspectRatio="none"
      >
        <Rect {...COVER_SIZE} fill={palette.cloth} />
        {motif.map(([color, path], index) => (
          <Path key={index} d={path} fill={palette[color]} />
        ))}
        {HINGE_LAYERS.map(({ path, color, opacity }) => (
          <Path key={color} d={path} fill={color} fillOpacity={opacity} />
        ))}
      </Svg>
      {width >= MIN_WIDTH_WITH_AUTHOR && (
        <Lettering
          text={layOutAuthor(book)}
          color={palette.ink}
          scale={scale}
        />
      )}
      <Lettering text={layOutTitle(book)} color={palette.ink} scale={scale} />
    </>
  );
}
