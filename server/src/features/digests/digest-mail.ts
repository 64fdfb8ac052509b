import type { ActivityLine } from '@book-lovers/core/activity/activity-line';
import { describeLine } from '@book-lovers/core/activity/describe-line';
import { formatCount, formatNumber } from '@book-lovers/core/text/format-count';
import type { Mail } from '../../platform/mail/mailer';
import { html, type SafeHtml } from '../../platform/mail/html';
import { renderDocument, STYLES } from '../../platform/mail/layout';
import type { Recipient } from './recipients';
import type { ReaderNews, ShelfNews } from './shelf-news';
import { buildUnsubscribeUrl } from './unsubscribe-routes';

export interface Digest extends ShelfNews {
  highlights: ActivityLine[];
  unreadMessageCount: number;
}

/** The wording that the text and HTML parts share. */
interface DigestContent {
  subject: string;
  rows: { displayName: string; books: string; wheelUrl: string }[];
  paragraphs: string[];
  footnote: string;
  appUrl: string;
  unsubscribeUrl: string;
}

function quoteTitle(title: string): string {
  return `“${title.replace(/\s+/g, ' ')}”`;
}

function describeHighlight(line: ActivityLine): string {
  return describeLine(line)
    .map(({ text, role }) => (role === 'title' ? quoteTitle(text) : text))
    .join('');
}

function describeBooks({ titles, bookCount }: ReaderNews): string {
  const items = titles.map(quoteTitle);
  if (bookCount > titles.length) {
    items.push(`${formatNumber(bookCount - titles.length)} more of your books`);
  }
  return new Intl.ListFormat('en-GB').format(items);
}

function describeUnreadMessages({ unreadMessageCount }: Digest): string {
  return `You have ${formatCount(unreadMessageCount, 'unread message')}`;
}

/** Holds no member's text, so none can reach a mail header. */
function buildSubject(digest: Digest): string {
  switch (digest.readerCount) {
    case 0:
      return digest.unreadMessageCount > 0
        ? describeUnreadMessages(digest)
        : 'News from other readers';
    case 1:
      return 'Someone shares your taste in books';
    default:
      return `${formatNumber(digest.readerCount)} readers shelved your books`;
  }
}

function buildParagraphs(digest: Digest): string[] {
  const paragraphs: string[] = [];
  const omittedCount = digest.readerCount - digest.readers.length;
  if (omittedCount > 0) {
    paragraphs.push(`And ${formatCount(omittedCount, 'more reader')}.`);
  }
  paragraphs.push(...digest.highlights.map(describeHighlight));
  if (digest.readerCount > 0 && digest.unreadMessageCount > 0) {
    paragraphs.push(`${describeUnreadMessages(digest)}.`);
  }
  return paragraphs;
}

function renderText(content: DigestContent): string {
  return [
    content.subject,
    ...content.rows.map(
      (row) => `${row.displayName} shelved ${row.books}.\n${row.wheelUrl}`,
    ),
    ...content.paragraphs,
    `Open Book Lovers Social: ${content.appUrl}`,
    `${content.footnote}\nUnsubscribe: ${content.unsubscribeUrl}\n`,
  ].join('\n\n');
}

function renderLink(url: string, label: string): SafeHtml {
  return html`<a href="${url}" style="${STYLES.link}" dir="auto">${label}</a>`;
}

function renderHtml(content: DigestContent): string {
  const rows = content.rows.map(
    ({ wheelUrl, displayName, books }) => html`
      <p style="${STYLES.row}">
        <b>${renderLink(wheelUrl, displayName)}</b> shelved ${books}.
      </p>
    `,
  );
  const paragraphs = content.paragraphs.map(
    (paragraph) => html`<p style="${STYLES.row}">${paragraph}</p>`,
  );
  return renderDocument(
    content.subject,
    html`
      ${rows} ${paragraphs}
      <a href="${content.appUrl}" style="${STYLES.button}">Open the app</a>
      <p style="${STYLES.caption}">
        ${content.footnote} ${renderLink(content.unsubscribeUrl, 'Unsubscribe')}
      </p>
    `,
  );
}

export function buildDigestMail(
  recipient: Recipient,
  digest: Digest,
  publicUrl: string,
): Mail {
  const content: DigestContent = {
    subject: buildSubject(digest),
    rows: digest.readers.map((reader) => ({
      displayName: reader.displayName,
      books: describeBooks(reader),
      wheelUrl: `${publicUrl}/people/${reader.memberId}`,
    })),
    paragraphs: buildParagraphs(digest),
    footnote: `You switched on this ${recipient.frequency} digest in Profile.`,
    appUrl:
      digest.highlights.length > 0 ? `${publicUrl}/people/activity` : publicUrl,
    unsubscribeUrl: buildUnsubscribeUrl(publicUrl, recipient.unsubscribeToken),
  };
  return {
    to: recipient.email,
    subject: content.subject,
    text: renderText(content),
    html: renderHtml(content),
    headers: {
      'List-Unsubscribe': `<${content.unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
