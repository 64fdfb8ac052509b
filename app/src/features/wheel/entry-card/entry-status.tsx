import { formatPartialDate } from '@book-lovers/core/dates/format-date';
import { formatNumber } from '@book-lovers/core/text/format-count';
import { listFinishedReads } from '@book-lovers/core/wheel/reads';
import { formatTurn } from '@book-lovers/core/wheel/turns';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { ReactNode } from 'react';
import {
  formatFinishDate,
  STATE_COLORS,
  STATE_LABELS,
} from '../../../components/wheel-labels';
import { useWheel, type Wheel } from '../../../state/wheel/use-wheel';
import { useAnnouncement } from '../../../ui/use-announcement';
import { CardStatus } from './card-status';

function describeEntry(entry: WheelEntry, wheel: Wheel): string | null {
  switch (entry.state) {
    case 'pile': {
      const { pile, reading, daysPerBook } = wheel;
      const pileIndex = pile.findIndex(({ id }) => id === entry.id);
      const turn = formatTurn({
        pileIndex,
        readingCount: reading.length,
        daysPerBook,
      });
      return pileIndex < 0
        ? null
        : `No. ${formatNumber(pileIndex + 1)}, ${turn}`;
    }
    case 'reading':
      return entry.startedOn && `Started ${formatPartialDate(entry.startedOn)}`;
    case 'shelf':
      return `Finished ${formatFinishDate(entry.finishedOn)}`;
    case 'stopped': {
      const stoppedOn = entry.reads.at(-1)?.endedOn;
      return stoppedOn ? `Stopped ${formatPartialDate(stoppedOn)}` : null;
    }
  }
}

function describeEarlierReads(entry: WheelEntry): string | false {
  const readCount = listFinishedReads(entry).length;
  return entry.state === 'shelf'
    ? readCount > 1 && `read ${readCount} times`
    : readCount > 0 && `last read ${formatFinishDate(entry.finishedOn)}`;
}

/** Where the book is on the wheel, its turn or date, and its marks. */
export function EntryStatus({ entry }: { entry: WheelEntry }): ReactNode {
  const wheel = useWheel();
  const description = describeEntry(entry, wheel);
  useAnnouncement(description);
  const details = [
    describeEarlierReads(entry),
    entry.fiveSlot !== null && 'in your five',
    entry.isPrivate && 'private',
    wheel.pendingEntryIds.has(entry.id) && 'pending',
  ].filter((detail) => detail !== false);

  return (
    <CardStatus
      label={STATE_LABELS[entry.state]}
      color={STATE_COLORS[entry.state]}
      lines={description ? [description] : []}
      details={details}
    />
  );
}
