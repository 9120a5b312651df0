import { renderSVG } from 'uqr';

const STYLE = `
  body { max-width: 17cm; margin: 1cm auto; padding: 0 1em; font: 12pt/1.4 system-ui, sans-serif; color: #111; background: #fff }
  header { text-align: center; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 30pt; color: #357937 }
  svg { width: 8cm; max-width: 100% }
  code { font-size: 20pt; font-weight: bold; white-space: nowrap }
  li { margin: 0.4em 0 }`;

export function joinLink(origin: string, code: string): string {
  return `${origin}/sign-in?join=${code}`;
}

/** One sheet for the depot's notice board. A parsed origin holds no `<`, so it is safe as text. */
export function joinPage(origin: string, code: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Join Driver Health</title>
<style>${STYLE}</style>
<header>
  <h1>Driver Health</h1>
  <p>Your private diary of meals, shifts and sleep.</p>
  <div role="img" aria-label="QR code of the link below">${renderSVG(joinLink(origin, code), { ecc: 'M', border: 4 })}</div>
  <p>${joinLink(origin, code)}</p>
  <p>Join code: <code>${code.replace(/.{4}(?!$)/g, '$& ')}</code></p>
</header>
<ol>
  <li>Point your phone’s camera at the square, and open the link.</li>
  <li>Enter an e-mail address and a password. A private address is fine.</li>
  <li>Install the app, so that it opens without signal.
    <ul>
      <li><b>Android:</b> in Chrome’s menu, choose “Install app” or “Add to Home screen”.</li>
      <li><b>iPhone:</b> in Safari, tap Share and “Add to Home Screen”. Open it there and sign in.</li>
      <li><b>If your company hands out the app:</b> open it and sign in.</li>
    </ul>
  </li>
</ol>
<p>No colleague, manager or editor can open your diary in the app. Whoever runs the server’s database can read it.</p>
<p>This page is for staff only: anyone who has the code can register.</p>
</html>
`;
}
