import { describe, expect, test } from 'vitest';
import { readCsv, readGoodreadsRow } from '../../../test/support/imports-csv';
import { listOmissions } from './import-notices';

describe('ratings', () => {
  test.each([
    ['5', 5],
    ['4.25', 4.25],
    ['3,5', 3.5],
    ['4/5', 4],
    ['2 stars', 2],
    ['★★★½', 3.5],
    ['⭐️⭐️', 2],
    ['0', null],
    ['', null],
  ])('the cell "%s" is the rating %s', (cell, rating) => {
    expect(readGoodreadsRow({ 'My Rating': cell })).toMatchObject({
      details: { rating },
      hasDroppedRating: false,
    });
  });

  test.each(['great', '6', '-1', '4/10'])(
    'the cell "%s" is dropped and reported, and its book is kept',
    (cell) => {
      expect(readGoodreadsRow({ 'My Rating': cell })).toMatchObject({
        target: 'shelf',
        details: { rating: null },
        hasDroppedRating: true,
      });
    },
  );

  test('a 4 among ratings out of 10 is not four stars', () => {
    const contents = readCsv([
      'Title,Rating',
      'Emma,9',
      'Kindred,8',
      'Ulysses,4',
    ]);

    expect(listOmissions(contents)).toEqual([
      "We left out a rating that isn't out of five stars on 3 books.",
    ]);
  });
});

describe('reviews', () => {
  test.each([
    ['One<br/><br/>Two<br />Three', 'One\n\nTwo\nThree'],
    ['She says:<blockquote>No.</blockquote>Quite.', 'She says:\nNo.\nQuite.'],
    [
      '<div>A&nbsp;<em>fine</em> &amp; odd</div><div>book</div>',
      'A fine & odd\nbook',
    ],
    ['<ul><li>Wit</li><li>Rain</li></ul>', '• Wit\n• Rain'],
    [
      '<a href="https://books.example/1">More</a>',
      'More (https://books.example/1)',
    ],
    ['Loved it <3 <sigh> 1 < 2 <a pity>', 'Loved it <3 <sigh> 1 < 2 <a pity>'],
    ['Like [b:Emma|6969|Emma|Jane Austen]', 'Like Emma'],
  ])('the HTML %s becomes text', (cell, review) => {
    expect(readGoodreadsRow({ 'My Review': cell }).details).toMatchObject({
      review,
      isReviewShared: false,
      isReviewSpoiler: false,
    });
  });

  test.each([
    { 'My Review': 'He dies', Spoiler: 'true' },
    { 'My Review': 'He <spoiler>dies</spoiler>' },
    { 'My Review': 'He &lt;spoiler&gt;dies&lt;/spoiler&gt;' },
  ])('the cells %j mark a spoiler', (cells) => {
    expect(readGoodreadsRow(cells).details).toMatchObject({
      review: 'He dies',
      isReviewSpoiler: true,
    });
  });

  test("a sheet's review is plain text", () => {
    const { rows } = readCsv(['Title,Review', 'Emma,"Uses <b>\nwell"']);

    expect(rows[0].details.review).toBe('Uses <b>\nwell');
  });
});

test('the status shelf is not a tag', () => {
  const row = readGoodreadsRow({
    'Exclusive Shelf': 'to-read',
    Bookshelves: 'poetry-to-read, to-read, owned',
  });

  expect(row.details.tags).toEqual(['poetry-to-read', 'owned']);
});

test.each([
  [
    'storygraph',
    [
      'Title,Authors,Read Status,Star Rating,Review,Tags',
      'Emma,Jane Austen,read,4.25,<div>Sharp</div>,"wit, rain"',
    ],
    { rating: 4.25, review: 'Sharp', tags: ['wit', 'rain'] },
  ],
  [
    'librarything',
    [
      'Title\tPrimary Author\tReview\tRating\tComment\tPrivate Comment\tTags',
      'Emma\tAusten, Jane\tSharp\t4.5\tSigned\tLent\twit, rain',
    ],
    {
      rating: 4.5,
      review: 'Sharp',
      note: 'Lent\n\nSigned',
      tags: ['wit', 'rain'],
    },
  ],
  [
    'hardcover',
    [
      'Title,Status,Privacy,ISBN 10,ISBN 13,Lists,Rating,Review,Review Contains Spoilers,Private Notes',
      'Emma,Read,Public,,,"Owned, Wit (#19)",3.5,Sharp,true,Lent',
    ],
    {
      rating: 3.5,
      review: 'Sharp',
      isReviewSpoiler: true,
      note: 'Lent',
      tags: ['Owned', 'Wit'],
    },
  ],
  [
    'bookwyrm',
    [
      'title,author_text,rating,review_name,review_cw,review_content',
      'Emma,Jane Austen,4.00,Matchmaking,The end,<p>Sharp</p>',
    ],
    {
      rating: 4,
      review: 'Matchmaking\n\nThe end\n\nSharp',
      isReviewSpoiler: true,
    },
  ],
  [
    'openreads',
    [
      'title,status,readings,rating,tags,my_review,notes',
      'Emma,finished,,4.5,wit|||||rain,Sharp,Lent',
    ],
    { rating: 4.5, review: 'Sharp', note: 'Lent', tags: ['wit', 'rain'] },
  ],
])('a %s file gives its details', (formatId, lines, details) => {
  expect(readCsv(lines)).toMatchObject({ formatId, rows: [{ details }] });
});
