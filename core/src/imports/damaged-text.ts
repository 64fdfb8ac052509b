/** A UTF-8 continuation byte in Windows-1252, except punctuation that can end a word. */
const CONTINUATION = '[¡-¿€‚ƒ„†‡ˆ‰Š‹ŒŽ•˜™šœžŸ]';

const DAMAGED_TEXT = new RegExp(
  [
    // Invalid UTF-8.
    '\uFFFD',
    // Letters that a legacy code page lacks: "???", "Stanis?aw".
    '(?:^| )\\?{2,}(?: |$)',
    '[A-Za-z]\\?[a-z]',
    // UTF-8 decoded as Windows-1252: "Ã©", "â€”".
    `[ÃÄÅÎÐÑ]${CONTINUATION}`,
    `[ãäåæç]${CONTINUATION}{2}`,
    'â€',
    // UTF-8 decoded as Mac OS Roman: "√©", "‚Äô".
    '√[¡-ÿ]',
    '‚Ä[ìîòôúù]',
  ].join('|'),
);

/** Whether `text` lost letters when its file was saved in another encoding. */
export function isDamagedText(text: string): boolean {
  return DAMAGED_TEXT.test(text);
}
