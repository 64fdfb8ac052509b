import { expect, test } from 'vitest';
import { toSearchTokens } from './search-tokens';

test.each([
  [
    'folds case and accents',
    'Cien AÑOS de Soledad',
    ['cien', 'anos', 'de', 'soledad'],
  ],
  [
    'folds letters without a decomposition',
    'Nesbø Stanisław Straße',
    ['nesbo', 'stanislaw', 'strasse'],
  ],
  ['keeps a possessive in one token', 'Ender’s Game', ['enders', 'game']],
  ['adds the word after an elision', "L'Étranger", ['letranger', 'etranger']],
  ['drops repeats and punctuation', 'Guards! Guards!', ['guards']],
  [
    'keeps Korean and Arabic letters',
    '채식주의자 موسم',
    ['채식주의자', 'موسم'],
  ],
  ['keeps Devanagari vowel signs', 'गोदान', ['गोदान']],
  ['splits Chinese into characters', '三体', ['三', '体']],
  ['finds no token in symbols', '?! 📚', []],
])('toSearchTokens %s', (_, text, expected) => {
  expect(toSearchTokens(text)).toEqual(expected);
});
