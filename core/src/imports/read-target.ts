import { STATE_PRECEDENCE } from '../wheel/merge-entries';
import { ENTRY_STATES, type EntryState } from '../wheel/wheel-entry';
import { toKeyword } from './cell-text';
import type { ImportFormat } from './import-formats';
import { readCell, readFlag, type ImportRecord } from './import-record';
import { isDateLike } from './parse-date';
import { PLAIN_FORMAT } from './plain-format';

const STATES_BY_PRECEDENCE = [...ENTRY_STATES].sort(
  (a, b) => STATE_PRECEDENCE[b] - STATE_PRECEDENCE[a],
);

/** Matches whole status words only: "to-read-poetry" is not "to-read". */
function parseStatus(status: string, format: ImportFormat): EntryState | null {
  const words = format.hasStatusList ? status.split(',') : [status];
  const keywords = words.map(toKeyword);
  const state = STATES_BY_PRECEDENCE.find((candidate) =>
    format.statuses[candidate].some((keyword) => keywords.includes(keyword)),
  );
  return state ?? null;
}

/** Returns where a record's book goes, or null if the member has to choose. */
export function readTarget(record: ImportRecord): EntryState | null {
  const { format } = record.header;
  const status = readCell(record, 'status');
  const state = parseStatus(status, format);
  if (state) {
    return state;
  }
  // A finish date does not override a status such as "gave up".
  const hasNoStatus =
    format.hasStatusList || (format === PLAIN_FORMAT && status === '');
  const isFinished =
    readFlag(record, 'isRead') ||
    (hasNoStatus && isDateLike(readCell(record, 'finishDate')));
  return isFinished ? 'shelf' : null;
}
