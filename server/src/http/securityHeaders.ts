import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { ServerConfig } from '../context';

/** The default policy allows no script. A route replaces a header by setting it itself. */
export function setSecurityHeaders({ publicUrl }: ServerConfig): MiddlewareHandler {
  return secureHeaders({
    overwrite: false,
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      imgSrc: ["'self'", publicUrl],
      // The server-rendered pages have one inline style element.
      styleSrc: ["'unsafe-inline'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'self'"],
    },
    // These would add bytes to every API response and protect nothing that this server sends.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}
