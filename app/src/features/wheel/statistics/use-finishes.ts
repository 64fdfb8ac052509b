import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useMemo } from 'react';
import { useWheel } from '../../../state/wheel/use-wheel';
import { listFinishes, type Finish } from './summarize-reading';

/** Every entry and finished read. A book keeps its reads in any state. */
export function useFinishes(): { entries: WheelEntry[]; finishes: Finish[] } {
  const { reading, shelf, pile, stopped } = useWheel();
  return useMemo(() => {
    const entries = [...reading, ...shelf, ...pile, ...stopped];
    return { entries, finishes: listFinishes(entries) };
  }, [reading, shelf, pile, stopped]);
}
