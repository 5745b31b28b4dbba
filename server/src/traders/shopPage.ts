import type { Language } from '@gareichi/core/i18n/language';
import {
  DISCLOSURE_TITLE,
  listDisclosureItems,
  type TraderDetails,
} from '@gareichi/core/traders/disclosure';
import { idSchema } from '@gareichi/core/validation/fieldSchemas';
import type { Hono } from 'hono';
import { html } from 'hono/html';
import type { ServerContext } from '../context';
import { getRequestLanguage } from '../http/requestParsing';
import { readApprovedProfile } from './applications';

const SITE_NAME = { ja: 'ガレイチ', en: 'Gareichi' };

function renderShopPage(details: TraderDetails, language: Language): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${details.businessName} | ${SITE_NAME[language]}</title>
        <style>
          body {
            max-width: 40rem;
            margin: auto;
            padding: 1rem;
            color: #0f172a;
            font:
              15px/1.7 'Noto Sans JP',
              sans-serif;
            overflow-wrap: anywhere;
          }
          dt {
            color: #21357c;
            font-weight: 700;
          }
          dd {
            margin: 0 0 1rem;
            white-space: pre-wrap;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>${details.businessName}</h1>
          <h2>${DISCLOSURE_TITLE[language]}</h2>
          <dl>
            ${listDisclosureItems(details, language).map(
              ({ label, value }) =>
                html`<dt>${label}</dt>
                  <dd>${value}</dd>`,
            )}
          </dl>
        </main>
      </body>
    </html>`;
}

/** Dealers report this address to the police, so it depends on nothing but the member's id. */
export function mountShopPage(app: Hono, context: ServerContext): void {
  app.get('/shops/:id', async c => {
    const userId = idSchema.safeParse(c.req.param('id')).data;
    if (!userId) {
      return c.notFound();
    }
    const profile = await readApprovedProfile(context, userId);
    return c.html(renderShopPage(profile, getRequestLanguage(c)), 200, { Vary: 'Accept-Language' });
  });
}
