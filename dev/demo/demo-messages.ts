import type { ReactionKind } from '@book-lovers/core/chat/message';

export interface DemoMessage {
  /** The part of a demo member's address before the @. */
  sender: string;
  body: string;
  spoilerPercent?: number;
  /** The index of the earlier message, in the same list, that this replies to. */
  replyToIndex?: number;
  /** The catalogue title of a book card. */
  bookTitle?: string;
  /** Keyed like `sender`. */
  reactions?: Record<string, ReactionKind>;
}

/** Keyed by catalogue title. */
export const DEMO_ROOM_MESSAGES: Record<string, DemoMessage[]> = {
  Dune: [
    {
      sender: 'kwame',
      body: 'Did everyone else keep a thumb in the glossary?',
    },
    {
      sender: 'tomas',
      body: 'For sixty pages. Then it clicks and you start feeling guilty about running the tap.',
    },
  ],
  'Pride and Prejudice': [
    {
      sender: 'noor',
      body: 'Each time I reread it I have more sympathy for Mrs Bennet.',
    },
    {
      sender: 'mei',
      body: 'She is the only one in that house who has done the sums.',
    },
    {
      sender: 'ada',
      body: 'Charlotte has done them too.',
      replyToIndex: 1,
      reactions: { mei: 'laugh', noor: 'laugh' },
    },
  ],
  Middlemarch: [
    {
      sender: 'kwame',
      body: 'Chapter five, and I would like a word with Dorothea.',
    },
    { sender: 'noor', body: 'We all would. Stay with her.' },
    { sender: 'mei', body: 'A chapter a night here, if anyone wants company.' },
  ],
  Circe: [
    { sender: 'noor', body: 'Do I need the Odyssey first?' },
    {
      sender: 'kwame',
      body: 'No, but you will want it afterwards, and you will like its hero less.',
    },
  ],
  Piranesi: [
    {
      sender: 'mei',
      body: 'Forty pages in. I have no idea what is going on and I never want to leave.',
    },
    {
      sender: 'ingrid',
      body: 'That is the right way to read it. Look nothing up.',
    },
    {
      sender: 'ada',
      body: 'I keep thinking about the albatross. He gives up his own fuel so that it can nest.',
      reactions: { ingrid: 'heart', tomas: 'heart' },
    },
    {
      sender: 'tomas',
      body: 'By the last page he sees the statues in the faces of strangers. So did I, for a week.',
      spoilerPercent: 100,
    },
    { sender: 'mei', body: 'Not opening that until Sunday.' },
  ],
};

/** Between Ada and Mei. */
export const DEMO_DIRECT_MESSAGES: DemoMessage[] = [
  {
    sender: 'mei',
    body: 'Stoner and Gilead on one shelf. I think we should be friends.',
  },
  { sender: 'ada', body: 'Agreed. I see Hamnet is on both our piles.' },
  {
    sender: 'mei',
    body: 'Shall we read Hamnet together?',
    bookTitle: 'Hamnet',
  },
];

/** Nearly two weeks into six. Ada still has the book on her pile. */
export const DEMO_GROUP = {
  title: 'Middlemarch',
  host: 'mei',
  invitees: ['kwame', 'ada'],
  elapsedDayCount: 12,
  remainingDayCount: 30,
  messages: [
    {
      sender: 'mei',
      body: 'Two chapters a night gets us there. Nobody is allowed to skip the Prelude.',
    },
    {
      sender: 'ada',
      body: 'I will catch you both up as soon as Piranesi lets me go.',
      reactions: { mei: 'heart' },
    },
    {
      sender: 'kwame',
      body: 'Casaubon has proposed by letter, and it reads like a job advertisement.',
      spoilerPercent: 5,
      reactions: { mei: 'laugh' },
    },
    {
      sender: 'mei',
      body: 'And she copies out her answer three times so that he can read it.',
      spoilerPercent: 6,
      replyToIndex: 2,
    },
    {
      sender: 'kwame',
      body: 'Take your time. It will all unfold when you get there.',
      replyToIndex: 1,
    },
  ] satisfies DemoMessage[],
};
