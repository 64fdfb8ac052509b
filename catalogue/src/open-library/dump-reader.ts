import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { createGunzip } from 'node:zlib';

const DUMP_KINDS = [
  'authors',
  'editions',
  'ratings',
  'reading-log',
  'redirects',
  'works',
] as const;
const PROGRESS_LINE_COUNT = 1_000_000;

export type DumpKind = (typeof DUMP_KINDS)[number];

/** Streams one dump. Rejects if it is empty or truncated, or if `onLine` throws. */
export type DumpReader = (
  kind: DumpKind,
  onLine: (line: string) => void,
) => Promise<void>;

type ProgressListener = (message: string) => void;

export async function openDumps(
  directory: string,
  onProgress: ProgressListener,
): Promise<DumpReader> {
  const fileNames = await readdir(directory);

  function findDumpPath(kind: DumpKind): string {
    const pattern = new RegExp(`^ol_dump_${kind}_.+\\.txt\\.gz$`);
    const matches = fileNames.filter((name) => pattern.test(name));
    if (matches.length !== 1) {
      throw new Error(
        `Expected one ol_dump_${kind}_*.txt.gz in ${directory}, found ${matches.length}`,
      );
    }
    return path.join(directory, ...matches);
  }

  // Reports a missing file now, and not after an hour of reading the others.
  DUMP_KINDS.forEach(findDumpPath);
  return (kind, onLine) => readLines(findDumpPath(kind), onLine, onProgress);
}

async function readLines(
  filePath: string,
  onLine: (line: string) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const fileName = path.basename(filePath);
  const { size } = await stat(filePath);
  const file = createReadStream(filePath);
  const text = file.pipe(createGunzip()).setEncoding('utf8');
  file.on('error', (error) => text.destroy(error));

  let lineCount = 0;
  function reportProgress(): void {
    const percent = Math.floor((100 * file.bytesRead) / size);
    onProgress(`${fileName}: ${percent}%, ${lineCount} lines`);
  }

  // node:readline would hide whether the last line is complete.
  let partialLine = '';
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      const lines = (partialLine + chunk).split('\n');
      partialLine = lines.pop() ?? '';
      for (const line of lines) {
        onLine(line);
        lineCount += 1;
        if (lineCount % PROGRESS_LINE_COUNT === 0) {
          reportProgress();
        }
      }
    }
    if (lineCount === 0 || partialLine !== '') {
      throw new Error('the dump is empty or truncated');
    }
  } catch (cause) {
    throw new Error(
      `${fileName}:${lineCount + 1}: ${(cause as Error).message}`,
      { cause },
    );
  } finally {
    file.destroy();
  }
  reportProgress();
}
