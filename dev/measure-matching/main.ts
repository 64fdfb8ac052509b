import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { BookIndex } from '@book-lovers/core/books/book-index';
import { type LabelledPair, parsePairs } from './parse-pairs';

const USAGE = 'Usage: npm run -s measure-matching -- [--verbose] PAIRS.tsv';

function isJoined({ left, right }: LabelledPair): boolean {
  const index = new BookIndex<true>();
  index.add(left, true);
  return index.find(right) ?? false;
}

function printJoinRate(
  pairs: LabelledPair[],
  label: LabelledPair['label'],
): void {
  const labelledPairs = pairs.filter((pair) => pair.label === label);
  const joinedCount = labelledPairs.filter(isJoined).length;
  const percentage = (100 * joinedCount) / Math.max(labelledPairs.length, 1);
  console.log(
    `${label}: ${joinedCount} of ${labelledPairs.length} joined (${percentage.toFixed(1)}%)`,
  );
}

function printMismatches(pairs: LabelledPair[]): void {
  for (const pair of pairs) {
    if (isJoined(pair) !== (pair.label === 'same')) {
      const books = [pair.left, pair.right].map(
        ({ title, authors }) => `${title} / ${authors.join(', ')}`,
      );
      console.log([pair.label, pair.kind, ...books].join('\t'));
    }
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { verbose: { type: 'boolean' } },
  });
  const [path] = positionals;
  if (path === undefined) {
    throw new Error(USAGE);
  }
  // `norule-` kinds are translations and retitles, which only a catalogue can join.
  const pairs = parsePairs(await readFile(path, 'utf8')).filter(
    (pair) => !pair.kind.startsWith('norule-'),
  );
  if (values.verbose) {
    printMismatches(pairs);
  }
  printJoinRate(pairs, 'same');
  printJoinRate(pairs, 'different');
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
