import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FONTS } from '../theme';
import { COVER_SIZE, type CoverSubject } from './cover-design';
import { createCoverDrawing, type CoverText } from './cover-drawing';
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
  scale: number;
}

function Lettering({ text, scale }: LetteringProps): ReactNode {
  const fontSize = text.fontSize * scale;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  // The box is twice the cover's width, so the platform never rewraps a line.
  // Its padding keeps Android from clipping ascenders at this line height.
  const box = {
    left: (text.centerX - COVER_SIZE.width) * scale,
    width: 2 * COVER_SIZE.width * scale,
    top: text.centerY * scale - (text.lines.length * lineHeight + fontSize) / 2,
    paddingVertical: fontSize / 2,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.lettering,
        box,
        { color: text.color, fontSize, lineHeight },
      ]}
    >
      {text.lines.join('\n')}
    </Text>
  );
}

interface DrawnCoverProps {
  book: CoverSubject;
  width: number;
}

export function DrawnCover({ book, width }: DrawnCoverProps): ReactNode {
  const { shapes, texts } = createCoverDrawing(book, {
    hasAuthor: width >= MIN_WIDTH_WITH_AUTHOR,
  });
  const scale = width / COVER_SIZE.width;
  return (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        preserveAspectRatio="none"
      >
        {shapes.map(({ path, color, opacity, placement }, index) => (
          <Path
            key={index}
            d={path}
            fill={color}
            fillOpacity={opacity}
            transform={
              placement &&
              `translate(${placement.x} ${placement.y}) scale(${placement.scale})`
            }
          />
        ))}
      </Svg>
      {texts.map((text, index) => (
        <Lettering key={index} text={text} scale={scale} />
      ))}
    </>
  );
}
