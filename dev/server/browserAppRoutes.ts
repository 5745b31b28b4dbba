import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';

export function mountBrowserApp(app: Hono, directory: string, publicUrl: string): void {
  // The preview frames the payment page and the console, which allow only their own origin.
  app.get('/app/*', (c, next) => {
    const { host, pathname, search } = new URL(c.req.url);
    const { host: publicHost, port: publicPort } = new URL(publicUrl);
    const isLocalAlias = host === `localhost:${publicPort}` && host !== publicHost;
    return isLocalAlias ? c.redirect(publicUrl + pathname + search) : next();
  });
  app.get(
    '/app/*',
    serveStatic({ root: directory, rewriteRequestPath: path => path.slice('/app'.length) }),
  );
  app.get('/app/*', serveStatic({ root: directory, path: 'index.html' }));
}
