export interface DemoOpinions {
  /** Titles by rating, separated by semicolons. The five have five stars. */
  ratings: Record<number, string>;
  reviews: Record<string, string>;
  /** How far into each current read, in percent. */
  progress: number;
  follows: string[];
}

/** By the part of the member's address before the @. */
export const DEMO_OPINIONS: Record<string, DemoOpinions> = {
  ada: {
    ratings: {
      5: 'Gilead; The Remains of the Day; Persuasion',
      4.5: 'Circe; Passing; Rebecca; Never Let Me Go; Wolf Hall',
      4: 'Pride and Prejudice; Orlando; Station Eleven; Emma; Pachinko; The Secret History; 1984',
      3: 'Dracula; The Hobbit; The Great Gatsby',
      2: 'Dune; Wuthering Heights',
    },
    reviews: {
      Circe:
        'A minor goddess learns a trade, slowly, by getting it wrong. I came for the myths and stayed for the housekeeping.',
    },
    progress: 40,
    follows: ['mei', 'kwame', 'ingrid'],
  },
  tomas: {
    ratings: {
      5: 'Piranesi; The Left Hand of Darkness; Kindred; The Fifth Season',
      4.5: 'Project Hail Mary; Frankenstein',
      4: '1984; The Hobbit; Station Eleven; The Martian; Fahrenheit 451',
      3: 'Neuromancer; Foundation',
    },
    reviews: {
      Piranesi:
        'Shelved as fantasy, but it is really about a man doing careful science with nothing but tides and a notebook.',
      'The Left Hand of Darkness':
        'The politics are slow. Then two people pull a sledge across the ice, and it all pays off.',
    },
    progress: 65,
    follows: ['ada'],
  },
  mei: {
    ratings: {
      5: 'Stoner; Small Things Like These; Never Let Me Go; Convenience Store Woman',
      4.5: 'Passing; Jane Eyre; The Vegetarian',
      4: 'Pride and Prejudice; Circe; Klara and the Sun; Emma; Normal People',
      2.5: 'Norwegian Wood',
    },
    reviews: {
      Stoner:
        'An ordinary life, looked at so steadily that it stops being ordinary. I had to sit in the car for a while afterwards.',
      'Small Things Like These':
        'One evening to read, and I have thought about it every day since.',
    },
    progress: 55,
    follows: ['ada', 'noor'],
  },
  kwame: {
    ratings: {
      5: 'Kindred; Passing; Half of a Yellow Sun',
      4.5: 'Pachinko; The Name of the Rose',
      4: '1984; To Kill a Mockingbird; The Book Thief; Circe',
      3: 'The Great Gatsby; Dune',
    },
    reviews: {
      Beloved:
        'I teach this period every year, and no document has told me as much.',
      Passing:
        'Every conversation is about something other than what is said. My class argued about the last page for a week.',
    },
    progress: 20,
    follows: ['ada'],
  },
  ingrid: {
    ratings: {
      5: 'Piranesi; Jane Eyre; The Woman in White',
      4.5: 'Frankenstein; And Then There Were None',
      4: 'The Picture of Dorian Gray; Mexican Gothic; Gone Girl',
      2: 'Pride and Prejudice',
    },
    reviews: {
      Piranesi: 'The first haunted house that I have wanted to move into.',
      'Jane Eyre':
        'People call it a romance. It has a locked attic and laughter in the corridor at night, so I am claiming it.',
    },
    progress: 75,
    follows: ['mei'],
  },
  noor: {
    ratings: {
      5: 'The Song of Achilles; Little Women; Anne of Green Gables',
      4.5: 'Emma; To Kill a Mockingbird',
      4: 'The Hunger Games; The Kite Runner; Dune',
      2: 'The Catcher in the Rye',
    },
    reviews: {
      Middlemarch:
        'Fourth time through. At twenty I was Dorothea; now I am worried that I am Casaubon.',
    },
    progress: 30,
    follows: ['ada', 'mei'],
  },
};
