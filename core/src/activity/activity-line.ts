export type EventKind = 'started' | 'finished' | 'loved' | 'reviewed';
