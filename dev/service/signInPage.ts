import { html, raw } from 'hono/html';
import { LOGINS, type Login } from './accounts';

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --card: #ebebeb; --muted: #636363; --accent: #087c0d }
  @media (prefers-color-scheme: dark) { :root { --page: #000; --card: #1b1a1b; --muted: #9a9a9a; --accent: #3ad04b } }
  * { box-sizing: border-box }
  body { margin: 0; background: var(--page); font: 14px/1.5 system-ui, sans-serif }
  main { max-width: 420px; min-height: 100vh; margin: auto; padding: 32px 20px; display: grid; align-content: center }
  h1 { margin: 4px 0; font-size: 28px }
  p { margin: 0 0 24px; color: var(--muted) }
  .kicker { color: var(--accent); font-size: 12px; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase }
  button, textarea { width: 100%; margin-bottom: 8px; padding: 16px; border: 0; border-radius: 16px; background: var(--card); color: inherit; font: inherit }
  button { display: flex; gap: 16px; align-items: center; text-align: left; cursor: pointer }
  button:hover, button:focus-visible { outline: 2px solid var(--accent) }
  button strong { display: block; font-size: 16px }
  button small { color: var(--muted); font-size: 13px }
  .count { flex: none; width: 44px; border-radius: 50%; background: var(--page); color: var(--accent); font-size: 18px; font-weight: 700; line-height: 44px; text-align: center }
  .cancel { justify-content: center; background: none; color: var(--muted) }
`;

/**
 * A browser cannot follow an app's scheme, so the page hands the callback to
 * the window that opened it. A web address is shown and never visited.
 */
const SCRIPT = `
  document.querySelectorAll('button').forEach(button => button.onclick = () => {
    const callback = button.value;
    const caller = window.opener ?? window.parent;
    caller.postMessage({ callback }, location.origin);
    if (callback.startsWith('http')) {
      document.querySelector('textarea').value = callback;
      document.querySelectorAll('section').forEach(part => part.hidden = !part.hidden);
    } else if (caller === window) {
      location.href = callback;
    }
  });
`;

function loginButton(login: Login, callback: string) {
  const { label, cars } = LOGINS[login];
  const names = cars.map(car => car.name).join(', ') || 'An empty account';
  return html`<button name="${login}" value="${callback}" aria-label="${label}">
    <span class="count">${cars.length}</span>
    <span><strong>${label}</strong><small>${names}</small></span>
  </button>`;
}

/** Each button holds the address that the sign-in ends on; null stands for Cancel. */
export const signInPage = (callbackFor: (login: Login | null) => string) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sign in to the stand-in car service</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <span class="kicker">Stand-in car service</span>
          <section>
            <h1>Choose a test login</h1>
            <p>These cars are simulated. No password is needed.</p>
            ${(Object.keys(LOGINS) as Login[]).map(login =>
              loginButton(login, callbackFor(login)),
            )}
            <button name="cancel" value="${callbackFor(null)}" class="cancel">
              Cancel
            </button>
          </section>
          <section hidden>
            <h1>Copy this address</h1>
            <p>A real sign-in would end on it. Paste it into the app.</p>
            <textarea readonly rows="8" aria-label="Address"></textarea>
          </section>
        </main>
        ${raw(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`;
