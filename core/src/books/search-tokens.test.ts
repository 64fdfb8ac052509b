import { expect, test } from 'vitest';
import { foldText, splitWords } from './search-tokens';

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
  ['drops punctuation', 'Guards! Guards!', ['guards', 'guards']],
  [
    'keeps Korean and Arabic letters',
    '채식주의자 موسم',
    ['채식주의자', 'موسم'],
  ],
  ['keeps Devanagari vowel signs', 'गोदान', ['गोदान']],
  ['finds no token in symbols', '?! 📚', []],
])('splitting folded text %s', (_, text, expected) => {
  expect(splitWords(foldText(text))).toEqual(expected);
});
