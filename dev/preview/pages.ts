/** The phone and the panel need this much room. */
const WIDE_PX = 800;

const page = (title: string, style: string, body: string) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <link rel="icon" type="image/svg+xml" href="/preview/logo.svg">
    <link rel="stylesheet" href="/preview/theme.css">
    <link rel="stylesheet" href="/preview/styles/base.css">
    <link rel="stylesheet" href="/preview/styles/${style}.css">
  </head>
  <body>${body}</body>
</html>`;

/** The app alone, filling its window. */
export const phonePage = (bundleUrl: string) =>
  page(
    'Odowatt',
    'phone',
    `<div id="root"><p id="building">Building the app. The first time takes about a minute.</p></div>
    <script defer src="${bundleUrl}" onerror="building.textContent = 'The build failed. The terminal says why.'"></script>`,
  );

/** The phone's page in a frame. That page draws the status bar and the panel here. */
export const deskPage = page(
  'Odowatt preview',
  'desk',
  `<script>if (innerWidth < ${WIDE_PX}) location.replace('/phone');</script>
  <main class="handset">
    <div id="status-bar"></div>
    <iframe title="Phone" src="/phone"></iframe>
  </main>
  <aside id="panel" aria-label="Simulator"></aside>`,
);
