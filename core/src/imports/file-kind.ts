import { filetypeextension } from 'magic-bytes.js';
import { MAX_IMPORT_FILE_BYTES } from '../limits';
import { FILE_ERROR_MESSAGES, ImportFileError } from './import-file-error';

const { notTable } = FILE_ERROR_MESSAGES;

const SAMPLE_BYTE_COUNT = 4096;
/** A short signature, such as "BM", can also be the start of a text. */
// eslint-disable-next-line no-control-regex -- control characters are the target
const BINARY_CONTENT = /[\x00-\x08\x0E-\x1F]|^%PDF-|^\{\\rtf/;
const JSON_START = /^\s*(?:\{\s*["}]|\[\s*[{["\]])/;
const MARKUP_START = /^\s*<(?:[!?]|(?:html|head|body|title|svg)\b)/i;

const MESSAGES_BY_EXTENSION: [RegExp, string][] = [
  [/^(?:png|jpe?g|gif|webp|hei[cf]|avif|bmp|tiff?)$/, notTable('a picture')],
  [/^(?:mp4|m4v|mov|mkv|webm|avi|mpe?g|3gp|flv|wmv)$/, notTable('a video')],
  [/^(?:mp3|m4[ab]|aac|wav|ogg|flac)$/, notTable('a sound recording')],
  [/^pdf$/, notTable('a PDF')],
  [/^(?:xlsx?|ods|numbers)$/, FILE_ERROR_MESSAGES.workbook],
  [/^(?:docx?|odt|rtf|pages)$/, notTable('a Word or similar document')],
  [/^(?:pptx?|odp)$/, notTable('a presentation')],
  [/^(?:epub|mobi)$/, notTable('an e-book')],
  [/^(?:zip|gz|7z|rar|tar)$/, FILE_ERROR_MESSAGES.archive],
  [/^json$/, FILE_ERROR_MESSAGES.json],
  [/^(?:html?|xml)$/, notTable('a web page or an XML file')],
];

/** The ZIP and OLE containers, by their first four bytes. */
const CONTAINER_EXTENSIONS: Partial<Record<string, string>> = {
  [[0x50, 0x4b, 0x03, 0x04].join()]: 'zip',
  [[0xd0, 0xcf, 0x11, 0xe0].join()]: 'xls',
};
const UTF16_BYTE_ORDER_MARKS = [[0xff, 0xfe].join(), [0xfe, 0xff].join()];

/** Office files share the signature of their container, and differ by its entries. */
const EXTENSIONS_BY_CONTAINER_ENTRY: [RegExp, string][] = [
  [/xl\/workbook|opendocument\.spreadsheet|Document\.iwa/, 'xlsx'],
  [/word\/document|opendocument\.text|W\0o\0r\0d\0D\0o\0c/, 'docx'],
  [/ppt\/presentation|opendocument\.presentation/, 'pptx'],
  [/application\/epub/, 'epub'],
];

function assertTableExtensions(extensions: string[]): void {
  for (const [pattern, message] of MESSAGES_BY_EXTENSION) {
    if (extensions.some((extension) => pattern.test(extension))) {
      throw new ImportFileError(message);
    }
  }
}

function listPossibleExtensions(bytes: Uint8Array): string[] {
  const decoder = new TextDecoder();
  const sample = bytes.subarray(0, SAMPLE_BYTE_COUNT);
  const startText = decoder.decode(sample);
  if (JSON_START.test(startText)) {
    return ['json'];
  }
  if (MARKUP_START.test(startText)) {
    return ['html'];
  }
  const containerExtension = CONTAINER_EXTENSIONS[bytes.subarray(0, 4).join()];
  if (containerExtension === undefined) {
    return BINARY_CONTENT.test(startText) ? filetypeextension(sample) : [];
  }
  // A container lists its entries at its end.
  const text = startText + decoder.decode(bytes.subarray(-SAMPLE_BYTE_COUNT));
  const match = EXTENSIONS_BY_CONTAINER_ENTRY.find(([entry]) =>
    entry.test(text),
  );
  return [match?.[1] ?? containerExtension];
}

/** Throws an `ImportFileError` that names the kind of a file that is no text table. */
export function assertTextFile(bytes: Uint8Array): void {
  if (UTF16_BYTE_ORDER_MARKS.includes(bytes.subarray(0, 2).join())) {
    throw new ImportFileError(FILE_ERROR_MESSAGES.utf16);
  }
  assertTableExtensions(listPossibleExtensions(bytes));
}

/**
 * Throws an `ImportFileError` if a file of `byteCount` bytes is too large to read.
 * `fileName` keeps the advice to split it from being given for a video.
 */
export function assertFileSize(byteCount: number, fileName = ''): void {
  if (byteCount > MAX_IMPORT_FILE_BYTES) {
    assertTableExtensions(fileName.toLowerCase().split('.').slice(1).slice(-1));
    throw new ImportFileError(FILE_ERROR_MESSAGES.tooLarge(byteCount));
  }
}
