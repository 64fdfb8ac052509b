export interface DemoMessage {
  /** The part of a demo member's address before the @. */
  sender: string;
  body: string;
  spoilerLevel?: number;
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
    { sender: 'ada', body: 'Charlotte has done them too.' },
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
    },
    {
      sender: 'tomas',
      body: 'By the last page he sees the statues in the faces of strangers. So did I, for a week.',
      spoilerLevel: 4,
    },
    { sender: 'mei', body: 'Not opening that until Sunday.' },
  ],
};

/** Between Ada and Mei. */
export const DEMO_THREAD_MESSAGES: DemoMessage[] = [
  {
    sender: 'mei',
    body: 'Stoner and Gilead on one shelf. I think we should be friends.',
  },
  { sender: 'ada', body: 'Agreed. I see Hamnet is on both our piles.' },
  { sender: 'mei', body: 'Shall we read Hamnet together?' },
];
