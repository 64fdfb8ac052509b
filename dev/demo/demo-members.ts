export interface DemoMember {
  email: string;
  displayName: string;
  bio: string;
  /** Each list holds catalogue titles, separated by semicolons. */
  five: string;
  /** Further read books, newest first. */
  shelf: string;
  reading: string;
  pile: string;
  sharedNotes: Record<string, string>;
}

export const DEMO_MEMBERS: [DemoMember, ...DemoMember[]] = [
  {
    email: 'ada@demo.example',
    displayName: 'Ada (demo)',
    bio: 'A demo member. Long novels, strong tea, pencil in the margins.',
    five: 'Jane Eyre; Beloved; The Left Hand of Darkness; Frankenstein; Stoner',
    shelf: `Circe; Gilead; Pride and Prejudice; The Remains of the Day; Rebecca; Dracula; Passing; Orlando; 1984;
      Station Eleven; Wuthering Heights; The Secret History; Dune; Emma; Never Let Me Go; The Hobbit; Pachinko;
      The Great Gatsby; Wolf Hall; Persuasion; Little Women; The Bell Jar`,
    reading: 'Piranesi',
    pile: `Middlemarch; Kindred; Moby-Dick; Solaris; Hamnet; The Dispossessed; Anna Karenina; Homegoing; Bleak House;
      Small Things Like These; The Name of the Rose; Invisible Cities; The Overstory; Things Fall Apart; Possession;
      The Master and Margarita; Cloud Atlas; Mrs Dalloway; The Odyssey; East of Eden`,
    sharedNotes: {
      Stoner: 'Nothing happens, and I cried on a train.',
      'Jane Eyre': 'First read at fourteen. It is a different book every time.',
    },
  },
  {
    email: 'tomas@demo.example',
    displayName: 'Tomás (demo)',
    bio: 'A demo member. Mostly found on other planets.',
    five: 'Dune; The Dispossessed; Solaris; Hyperion; The Time Machine',
    shelf: `Project Hail Mary; Piranesi; The Left Hand of Darkness; 1984; Kindred; Neuromancer; The Hobbit; Foundation;
      Frankenstein; Station Eleven; The Fifth Season; Brave New World; The Martian; Fahrenheit 451`,
    reading: 'The Three-Body Problem; Circe',
    pile: 'Middlemarch; Invisible Cities; Cloud Atlas; Children of Time',
    sharedNotes: { Solaris: 'The only alien that has ever felt alien to me.' },
  },
  {
    email: 'mei@demo.example',
    displayName: 'Mei (demo)',
    bio: 'A demo member. Quiet books about loud feelings.',
    five: 'The Remains of the Day; Pachinko; Persuasion; Gilead; Kitchen',
    shelf: `Stoner; Small Things Like These; Never Let Me Go; Convenience Store Woman; Pride and Prejudice; Passing;
      Norwegian Wood; Normal People; Circe; The Vegetarian; Jane Eyre; Klara and the Sun; Emma`,
    reading: 'Piranesi; Middlemarch',
    pile: 'Hamnet; The Overstory; Beloved',
    sharedNotes: { Gilead: 'Read it slowly. A few pages with breakfast.' },
  },
  {
    email: 'kwame@demo.example',
    displayName: 'Kwame (demo)',
    bio: 'A demo member. History teacher, so every novel counts as research.',
    five: 'Things Fall Apart; Beloved; Wolf Hall; Homegoing; The Odyssey',
    shelf: `Kindred; Passing; 1984; Half of a Yellow Sun; The Name of the Rose; Pachinko; To Kill a Mockingbird;
      The Great Gatsby; The Book Thief; Animal Farm; Circe; Dune`,
    reading: 'Middlemarch',
    pile: 'War and Peace; Moby-Dick; Stoner',
    sharedNotes: { 'Wolf Hall': 'When in doubt, "he" is Cromwell.' },
  },
  {
    email: 'ingrid@demo.example',
    displayName: 'Ingrid (demo)',
    bio: 'A demo member. If there is a locked door in it, I have read it.',
    five: 'Rebecca; Dracula; The Secret History; The Haunting of Hill House; Wuthering Heights',
    shelf: `Piranesi; Frankenstein; Jane Eyre; And Then There Were None; Gone Girl; The Picture of Dorian Gray;
      The Woman in White; Mexican Gothic; The Hound of the Baskervilles; Pride and Prejudice`,
    reading: 'The Name of the Rose',
    pile: 'Bleak House; Possession; Circe',
    sharedNotes: { Rebecca: 'I still side with the house.' },
  },
  {
    email: 'noor@demo.example',
    displayName: 'Noor (demo)',
    bio: 'A demo member. Rereads more than is strictly sensible.',
    five: 'Middlemarch; The Hobbit; Pride and Prejudice; The Little Prince; Anna Karenina',
    shelf: `The Song of Achilles; Little Women; Emma; The Hunger Games; To Kill a Mockingbird; 1984; The Kite Runner;
      The Great Gatsby; Dune; Anne of Green Gables; The Catcher in the Rye`,
    reading: 'Circe',
    pile: 'Piranesi; East of Eden',
    sharedNotes: {
      Middlemarch: 'Give it a hundred pages. Then cancel your plans.',
    },
  },
];
