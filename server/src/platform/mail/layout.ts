import { html, type SafeHtml } from './html';
import type { Mail } from './mailer';

const SERIF_FONT = 'Literata, Georgia, serif';
const SANS_FONT = 'system-ui, Helvetica, Arial, sans-serif';

/** Inline styles, because many mail clients discard style sheets. */
export const STYLES = {
  page: 'margin:0;padding:32px 20px;background:#FAF6EE;color:#241F18',
  column: 'max-width:480px;margin:0 auto;overflow-wrap:break-word',
  brand: `margin:0;padding-top:10px;border-top:2px solid #241F18;font:600 12px/16px ${SANS_FONT};letter-spacing:1.5px;text-transform:uppercase;color:#665D4F`,
  title: `margin:32px 0 16px;font:600 28px/34px ${SERIF_FONT}`,
  heading: `margin:28px 0 8px;font:600 20px/26px ${SERIF_FONT}`,
  body: `margin:0 0 16px;font:16px/24px ${SANS_FONT}`,
  row: `margin:0;padding:14px 0;border-top:1px solid #DDD3BF;font:17px/26px ${SERIF_FONT}`,
  code: `margin:24px 0;padding:20px 0;border:1px solid #DDD3BF;background:#FFFDF8;font:600 34px/40px ${SANS_FONT};letter-spacing:6px;text-align:center`,
  button: `display:inline-block;margin:16px 0;padding:14px 28px;border:0;border-radius:24px;background:#241F18;color:#FAF6EE;font:600 16px/20px ${SANS_FONT};text-decoration:none;cursor:pointer`,
  caption: `margin:24px 0 0;font:13px/20px ${SANS_FONT};color:#665D4F`,
  link: 'color:#24655F',
};

const MASTHEAD_SPINES = [
  { color: '#8C4429', width: 12, height: 38 },
  { color: '#C9A66B', width: 8, height: 30 },
  { color: '#24655F', width: 14, height: 44 },
  { color: '#9A7416', width: 9, height: 35 },
  { color: '#2F4262', width: 12, height: 40 },
];

/** A row of book spines drawn with CSS, so that mail loads no image. */
function renderMasthead(): SafeHtml {
  const spines = MASTHEAD_SPINES.map(({ color, width, height }) => {
    const style = `display:inline-block;margin-right:2px;width:${width}px;height:${height}px;background:${color}`;
    return html`<span style="${style}"></span>`;
  });
  return html`
    <div style="line-height:0">${spines}</div>
    <p style="${STYLES.brand}">Book Lovers Social</p>
  `;
}

/** The HTML document of a mail, or of a page that a mail links to. */
export function renderDocument(title: string, content: SafeHtml): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
      </head>
      <body style="${STYLES.page}">
        <div role="main" style="${STYLES.column}">
          ${renderMasthead()}
          <h1 style="${STYLES.title}">${title}</h1>
          ${content}
        </div>
      </body>
    </html>`.markup;
}

/** Adds the HTML version to a mail of one paragraph. */
export function buildPlainMail(mail: Omit<Mail, 'html'>): Mail {
  const paragraph = html`<p style="${STYLES.body}">${mail.text}</p>`;
  return { ...mail, html: renderDocument(mail.subject, paragraph) };
}
