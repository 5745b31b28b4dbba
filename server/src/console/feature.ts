import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono, MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';

const CONSOLE_PATH = '/console';

function setCacheControl(directives: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (c.res.ok) {
      c.header('Cache-Control', directives);
    }
  };
}

function mountConsole(app: Hono, { config }: ServerContext): void {
  const root = config.consoleDirectory;
  if (!root) {
    return;
  }

  app.on('GET', ['/', CONSOLE_PATH], c => c.redirect(`${CONSOLE_PATH}/`));
  app.use(
    `${CONSOLE_PATH}/*`,
    compress(),
    secureHeaders({
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        // Mantine writes its theme variables into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", config.publicUrl, 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'self'"],
      },
    }),
  );
  app.get(
    `${CONSOLE_PATH}/assets/*`,
    setCacheControl('public, max-age=31536000, immutable'),
    serveStatic({ root, rewriteRequestPath: path => path.slice(CONSOLE_PATH.length) }),
    c => c.notFound(),
  );
  app.get(
    `${CONSOLE_PATH}/*`,
    setCacheControl('no-cache'),
    serveStatic({ root, path: 'index.html' }),
  );
}

export const consoleFeature: Feature = { routes: [], mountHandlers: mountConsole };
