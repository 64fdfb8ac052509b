import escapeHtml from 'escape-html';
import type { Mail } from '../../server/src/platform/mail/mailer';
import { DEMO_MEMBERS } from '../demo/demo-members';

const STYLE = `
  body { max-width: 42rem; margin: auto; padding: 1.5rem; background: #faf6ee; color: #241f18; font: 16px/1.5 system-ui; }
  h1, h2 { margin: 0; font-family: Georgia, serif; }
  form { display: flex; gap: 1rem; align-items: center; margin: 1rem 0; }
  button { padding: 0.7rem 1.2rem; border: 0; border-radius: 2rem; background: #241f18; color: #faf6ee; font: inherit; }
  a { color: #24655f; }
  article { padding: 1rem 0; border-top: 1px solid #ddd3bf; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; }
  iframe { width: 100%; height: 32rem; border: 1px solid #ddd3bf; }
`;

function renderMail({ to, subject, text, html }: Mail): string {
  const htmlPart = html
    ? `<details><summary>As a mail app shows it</summary><iframe sandbox title="HTML part" srcdoc="${escapeHtml(html)}"></iframe></details>`
    : '';
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    To ${escapeHtml(to)}
    <pre>${escapeHtml(text)}</pre>
    ${htmlPart}
  </article>`;
}

export function renderMailboxPage(mails: Mail[], status = ''): string {
  const demoAddresses = DEMO_MEMBERS.map(({ email }) => email).join(', ');
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width">
    <link rel="icon" href="data:,">
    <title>Dev mailbox</title>
    <style>${STYLE}</style>
    <h1>Dev mailbox</h1>
    <p>No mail leaves this computer. Sign in with any address, or as a demo member: ${demoAddresses}.</p>
    <form method="post" action="/digests" enctype="text/plain">
      <button>Send digests now</button>
      <a href="/">Check for new mail</a>
    </form>
    <p role="status">${status}</p>
    ${mails.toReversed().map(renderMail).join('') || '<article>No mail yet.</article>'}`;
}
