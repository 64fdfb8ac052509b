import { estimateTextWidth } from './text-width';

export const LINE_HEIGHT_RATIO = 1.2;

const SHRINK_FACTOR = 0.94;
const ELLIPSIS = '…';
const SPACE_WIDTH = estimateTextWidth(' ');
/**
 * The text between two line break opportunities: one kana or Han character with
 * its closing marks, or a word up to a space or through a dash.
 */
const SEGMENT =
  /(?:[「『（]?[\u3040-\u30ff\u3400-\u9fff][ー・、。！？」』）ゃゅょっャュョッ]*|[^ \u3040-\u30ff\u3400-\u9fff–—-]+[–—-]*|[–—-]+) ?/g;

export interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
  /** Text that overflows at this size is truncated after a whole word. */
  minFontSize: number;
}

export interface FittedText {
  lines: string[];
  fontSize: number;
}

interface TextRun {
  text: string;
  /** In em, including a trailing space. */
  width: number;
}

function getVisibleWidth({ text, width }: TextRun): number {
  return text.endsWith(' ') ? width - SPACE_WIDTH : width;
}

function wrapSegments(segments: TextRun[], maxWidth: number): TextRun[] {
  const lines: TextRun[] = [];
  for (const segment of segments) {
    const line = lines.at(-1);
    if (line && line.width + getVisibleWidth(segment) <= maxWidth) {
      line.text += segment.text;
      line.width += segment.width;
    } else {
      lines.push({ ...segment });
    }
  }
  return lines;
}

function truncateSegments(segments: TextRun[], box: TextBox): FittedText {
  const maxLineCount = Math.floor(
    box.height / (box.minFontSize * LINE_HEIGHT_RATIO),
  );
  const allLines = wrapSegments(segments, box.width / box.minFontSize);
  const lines = allLines.slice(0, maxLineCount).map(({ text }) => text.trim());
  if (allLines.length > maxLineCount) {
    lines.push(`${lines.pop() ?? ''}${ELLIPSIS}`);
  }
  const maxLineWidth = Math.max(...lines.map(estimateTextWidth));
  return {
    lines,
    fontSize: Math.min(box.minFontSize, box.width / maxLineWidth),
  };
}

/**
 * Wraps `text` at the largest font size that fits `box`. A word is never split:
 * one that is wider than the box takes the size below `box.minFontSize`.
 */
export function fitText(text: string, box: TextBox): FittedText {
  const segments = (text.trim().replace(/\s+/g, ' ').match(SEGMENT) ?? []).map(
    (segment) => ({ text: segment, width: estimateTextWidth(segment) }),
  );
  for (
    let fontSize = box.maxFontSize;
    fontSize > box.minFontSize;
    fontSize *= SHRINK_FACTOR
  ) {
    const maxWidth = box.width / fontSize;
    const lines = wrapSegments(segments, maxWidth);
    if (
      lines.length * fontSize * LINE_HEIGHT_RATIO <= box.height &&
      lines.every((line) => getVisibleWidth(line) <= maxWidth)
    ) {
      return { lines: lines.map((line) => line.text.trim()), fontSize };
    }
  }
  return truncateSegments(segments, box);
}
