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
import { type Html, renderPublicPage } from '../http/publicPage';
import { getRequestLanguage } from '../http/requestParsing';
import { readApprovedProfile } from './applications';

function renderShopPage(details: TraderDetails, language: Language): Html {
  return renderPublicPage({
    language,
    title: details.businessName,
    body: html`
      <h1>${details.businessName}</h1>
      <h2>${DISCLOSURE_TITLE[language]}</h2>
      <dl>
        ${listDisclosureItems(details, language).map(
          ({ label, value }) =>
            html`<dt>${label}</dt>
              <dd>${value}</dd>`,
        )}
      </dl>
    `,
  });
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
