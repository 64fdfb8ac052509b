import { expect, test } from 'vitest';
import { containsSlur } from './word-filter';

test.each([
  'you faggot',
  'FAGGOT!',
  '(kike)',
  'f4gg0t',
  'faaaagggot',
  'fag\u200bgot',
  'ｆａｇｇｏｔ',
  'the_tranny_99',
  'trannies',
  'BigFaggot99',
  'a chink in the armour, you retard',
])('%s contains a slur', (text) => {
  expect(containsSlur(text)).toBe(true);
});

test.each([
  'Moby-Dick',
  'Philip K. Dick',
  'Fagin is the best thing in Oliver Twist',
  'The Fagles translation',
  'Dick Van Dyke reads Dr Thorndyke on Offa’s Dyke',
  'a chink in his armour',
  'Scrooge is niggardly, and I sniggered',
  'From Niger to Nigeria to Pakistan',
  'Spicy ABO romance, with a lot of sex',
  'A fucking great book',
  'The Mis-Education of the Negro',
  'Conrad wrote The Nigger of the “Narcissus”',
  'The Essential Dykes to Watch Out For',
  'gobbledygook about fire retardant',
  '',
])('%s contains no slur', (text) => {
  expect(containsSlur(text)).toBe(false);
});

test('the title of the book under discussion is left alone', () => {
  expect(containsSlur('Faggots is an angry novel', 'Faggots')).toBe(false);
});

test('a short title does not hide a slur that contains it', () => {
  expect(containsSlur('you faggot', 'G')).toBe(true);
});
