import type { ServerContext } from '../../platform/context';

export interface PeopleIndex {
  close(): Promise<void>;
}

export function startPeopleIndex(_context: ServerContext): PeopleIndex {
  return { close: () => Promise.resolve() };
}
