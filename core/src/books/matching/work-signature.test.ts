import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createWorkSignature, isSameWork } from './work-signature';

function createSignature(title: string, authors = ['Ann Lee']) {
  return createWorkSignature({ title, authors });
}

function isSameTitle(left: string, right: string) {
  return isSameWork(createSignature(left), createSignature(right));
}

function isSameAuthor(left: string, right: string) {
  return isSameWork(
    createSignature('Tides', [left]),
    createSignature('Tides', [right]),
  );
}

describe('titles by one author', () => {
  // prettier-ignore
  test.each([
    ['case and punctuation', 'The Sailor’s Non-Return', "the sailor's nonreturn"],
    ['an ampersand', 'Salt & Smoke', 'Salt and Smoke'],
    ['a leading article', 'A Cold Harbour', 'Cold Harbour'],
    ['a trailing article', 'El puerto', 'Puerto, El'],
    ['a number in words', 'Nineteen Sixty-Two', '1962'],
    ['a large number in words', 'Twenty Thousand Tides', '20,000 Tides'],
    ['British spelling', 'The Harbour', 'The Harbor'],
    ['a hyphen before a number', 'Pier-22', 'Pier 22'],
    ['a series in the subtitle', 'Salt: Book Two of the Tides', 'Salt'],
    ['a series word in the prefix', 'The Tide Chronicles: Salt', 'Salt (Tide, #2)'],
    ['two imprints', 'Salt (Seagull Classics)', 'Salt (Harbour Library)'],
    ['an abbreviation', 'Dr. Salt', 'Doctor Salt'],
    ['a series note', 'Salt (Tides, #2)', 'Salt'],
    ['the series position', 'Salt (Tides, #2)', 'Salt (Tides #4)'],
    ['a series named after its first book', 'Tides (Tides Saga, #1)', 'Tides'],
    ['a series prefix', 'Tides II: Salt', 'Salt (Tides, #2)'],
    ['a series that starts with a number', 'Salt (No. 9 Harbour Lane, #3)', 'Salt'],
    ['two series after a title that ends in a number', 'Pier Six (Tides, #2)', 'Pier Six (Harbour Tales, #9)'],
    ['an imprint', 'Salt (Seagull Classics)', 'Salt'],
    ['an edition', 'Salt, 10th Anniversary Edition', 'Salt'],
    ['the number of an edition', 'Salt (2nd Edition)', 'Salt (3rd ed.)'],
    ['a genre label', 'Salt: A Novel', 'Salt'],
    ['a descriptive subtitle', 'Salt: The Rock That Fed the Ancient World', 'Salt'],
    ['a long subtitle of few words', 'Salt: Understanding Maritime Commerce', 'Salt'],
    ['a short subtitle that names a subject', 'Salt: The Science of Taste', 'Salt'],
    ['an extended subtitle', 'Salt: The Year the Sea Froze', 'Salt: The Year the Sea Froze: An Island in Winter'],
    ['an alternative title', 'Salt, or, The Wreck', 'Salt'],
    ['two explanations', 'Salt: Why We Crave It', 'Salt: A Natural History'],
    ['the volume label', 'Tides, Vol. 03: Salt', 'Tides 3'],
    ['the range of a named collection', 'The Complete Tides (Tides, #1-3)', 'The Complete Tides'],
  ])('match despite %s', (_, left, right) => {
    expect(isSameTitle(left, right)).toBe(true);
  });

  // prettier-ignore
  test.each([
    ['one character', 'Harbour 2033', 'Harbour 2034'],
    ['a volume', 'Tides, Volume One', 'Tides, Volume II'],
    ['a volume in brackets', '潮 (Volume 1)', '潮 (Volume 2)'],
    ['a volume in a subtitle', 'Tides: Tales of the Open Sea 2', 'Tides'],
    ['a part of the whole', 'Salt (Tides, #1)', 'Salt, Part One'],
    ['a part in a series note', 'Salt (Tides, #3, Part 1 of 2)', 'Salt (Tides, #3)'],
    ['a position in a series of that name', 'Tides (Tides, #2)', 'Tides'],
    ['a range', 'Tides (Tides, #1-3)', 'Tides (Tides, #1)'],
    ['a range in a series of that name', 'Tides (Tides, #1-3)', 'Tides'],
    ['the series of a volume', 'Tides, Vol. 4 (Ebb, #4)', 'Tides, Vol. 4 (Flood, #4)'],
    ['the series of a franchise', 'Tides: The Last Gull (Ebb, #1)', 'Tides: The Last Gull (Flood, #1)'],
    ['a box set', 'Tides (Boxed Set)', 'Tides'],
    ['a list of contents', 'Salt: Salt / Smoke / The Wreck', 'Salt'],
    ['an adaptation', 'Salt: A Graphic Novel Adaptation', 'Salt'],
    ['a short subtitle', 'Salt: The Finale', 'Salt'],
    ['the name of a sequel', 'Salt: The Return of the Fleet', 'Salt'],
    ['a sequel that starts with "A"', 'Salt: A Tale of Two Gulls', 'Salt'],
    ['a sequel of several short words', 'Salt: For Whom the Tide Turns', 'Salt'],
    ['a sequel that extends a short subtitle', 'Salt: Old Iron Gull', 'Salt: Old Iron Gull Returns'],
    ['a short subtitle and an explanation', 'Salt: A Cure for Our Time', 'Salt: A Natural History'],
    ['a stage version', 'Salt: A Play in Two Acts', 'Salt'],
    ['an official guide', 'Salt: The Official Illustrated Guide', 'Salt'],
    ['a guide to a series', 'Tides: A Pocket Guide to the Seven Islands', 'Tides (Tides, #1)'],
    ['a subtitle after a series name', 'The Tide Saga: Salt, Smoke and Glass', 'The Tide Saga'],
    ['a volume in another language', 'Sal (Primera parte)', 'Sal (Segunda parte)'],
    ['a volume in Chinese numerals', '潮（第二部）', '潮'],
    ['the letter of a volume', 'Tides (Volume 4A)', 'Tides (Volume 4B)'],
    ['the unit of a volume', 'Tides, Volume 2', 'Tides: Book Two'],
    ['a first part of a first book', 'Tides, Part One', 'Tides (Tides, #1)'],
    ['two unrecognized notes', 'Tides (Ebb)', 'Tides (Flood)'],
    ['a subtitle after the other title’s series', 'Tides: The Ballad of Gulls and Eels', 'Tides (Tides, #1)'],
    ['titles after a semicolon', 'Salt; Smoke over Water; The Long Wreck', 'Salt'],
    ['a simplified edition', 'Salt (Retold for Children)', 'Salt'],
    ['study notes', 'Salt (SparkNotes Literature Guide)', 'Salt'],
    ['a book about the film', 'Salt: The Making of the Movie Trilogy', 'Salt'],
    ['a part of a volume', 'Tides, Volume 2, Part 1', 'Tides, Volume 2'],
    ['the years in a note', 'Diaries (1931-1934)', 'Diaries (1934-1939)'],
    ['unrelated subtitles', 'Tides: The Far Isle of Glass', 'Tides: A Wreck in Winter'],
    ['the years in a subtitle', 'Salt: A History, 1500-1700', 'Salt: A History, 1700-1900'],
    ['a programming symbol', 'Learning C', 'Learning C++'],
    ['symbols alone', '?', '!'],
  ])('stay apart when they differ by %s', (_, left, right) => {
    expect(isSameTitle(left, right)).toBe(false);
  });
});

describe('authors of one title', () => {
  test.each([
    ['Ann   Lée', 'ann lee'],
    ['A. B. Lee', 'Ann Lee'],
    ['Lee, A.', 'Ann Lee'],
    ['Lee Ann', 'Ann Lee'],
    ['Ann Lee Jr.', 'Ann Lee'],
    ['Lee', 'Ann Marie Lee'],
    ['Ann De Lee', 'Ann DeLee'],
    ['Alexei Rayevsky', 'Aleksey Rajewski'],
    ['Alexander Sergeyevsky', 'Aleksandr Sergeevskij'],
    ['Viktor Lee', 'Victor Lee'],
    ['Tim Lee', 'Timothy Lee'],
    ['J. Lee', 'Jean Lee'],
    ['Ann Marie Lee', 'A. M. Lee'],
    ['Unknown', 'Anonymous'],
    ['Bo Park, Ann Lee', 'Ann Lee'],
  ])('"%s" matches "%s"', (left, right) => {
    expect(isSameAuthor(left, right)).toBe(true);
  });

  test.each([
    ['Ann Lee', 'Bo Park'],
    ['John Lee', 'Jane Lee'],
    ['Ann Hall', 'Ann Hill'],
    ['Ann Petersen', 'Ann Peterson'],
    ['Julio Vega', 'Julia Vega'],
    ['Tim Lee', 'Tom Lee'],
    ['C. Lee', 'Kim Lee'],
    ['Daniel Lee', 'Danielle Lee'],
    ['Ann Marie Lee', 'Ann Rose Lee'],
    ['A. B. Lee', 'A. R. Lee'],
    ['Ann Lee, Cy Orr (Translator)', 'Bo Park, Cy Orr (Translator)'],
  ])('"%s" does not match "%s"', (left, right) => {
    expect(isSameAuthor(left, right)).toBe(false);
  });

  test('only the first eight names of a list are compared', () => {
    const names = Array.from({ length: 40 }, (_, index) => `a${index}`);

    expect(createSignature('Tides', [names.join('/')]).authors).toHaveLength(8);
  });

  test('a missing author does not match a named one', () => {
    expect(
      isSameWork(createSignature('Tides', []), createSignature('Tides')),
    ).toBe(false);
  });

  test('two books without authors match by their full title', () => {
    expect(
      isSameWork(createSignature('Tides', []), createSignature('TIDES', [])),
    ).toBe(true);
  });
});

describe('generated titles', () => {
  const options = { seed: 1, numRuns: 5000 };
  const signature = fc
    .tuple(
      fc.constantFrom('Tides', 'Salt', 'Tides Salt'),
      fc.constantFrom('', ' 1', ', Vol. 2'),
      fc.constantFrom('', ': Salt', ': Why We Crave It'),
      fc.constantFrom('', ' (Tides, #1)', ' (Tides, #2)', ' (Tides, #1-3)'),
    )
    .map((parts) => createSignature(parts.join('')));

  test('matching is symmetric', () => {
    const property = fc.property(signature, signature, (left, right) => {
      expect(isSameWork(left, right)).toBe(isSameWork(right, left));
    });
    fc.assert(property, options);
  });

  test('matching titles share an index key', () => {
    const property = fc.property(
      signature,
      signature,
      (left, right) =>
        !isSameWork(left, right) ||
        left.titleKeys.some((key) => right.titleKeys.includes(key)),
    );
    fc.assert(property, options);
  });

  test('any title and author match themselves', () => {
    const text = fc.string({ unit: 'grapheme', minLength: 1 });
    const property = fc.property(text, text, (title, author) =>
      isSameWork(
        createSignature(title, [author]),
        createSignature(title, [author]),
      ),
    );
    fc.assert(property, options);
  });
});
