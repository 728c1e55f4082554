import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { deskPage, phonePage } from './pages';
import { themeCss } from './themeCss';

const ICON_FONT =
  'node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';

/** The preview's pages and the files that they load, but for the bundle. */
export const createSite = (bundleUrl: string) =>
  new Hono()
    .get('/', c => c.html(deskPage))
    .get('/phone', c => c.html(phonePage(bundleUrl)))
    .get('/preview/theme.css', c =>
      c.body(themeCss, 200, { 'Content-Type': 'text/css' }),
    )
    .get('/preview/logo.svg', serveStatic({ path: 'assets/logo.svg' }))
    .get('/preview/styles/*', serveStatic({ root: 'dev' }))
    .get(
      '/preview/sqlite.wasm',
      serveStatic({ path: 'node_modules/sql.js/dist/sql-wasm-browser.wasm' }),
    )
    .get(
      '/preview/fonts/FontAwesome6Free-Solid.ttf',
      serveStatic({ path: ICON_FONT }),
    )
    .get(
      '/preview/fonts/*',
      serveStatic({
        root: 'assets',
        rewriteRequestPath: path => path.replace('/preview', ''),
      }),
    );
