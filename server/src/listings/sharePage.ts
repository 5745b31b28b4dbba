import { REASONS } from '@gareichi/core/errors/reasonCodes';
import type { Language } from '@gareichi/core/i18n/language';
import {
  CONDITION_LABELS,
  LISTING_STATUS_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import { getListingSharePath } from '@gareichi/core/listings/listingSharePath';
import { formatYen } from '@gareichi/core/money/formatYen';
import { idSchema } from '@gareichi/core/validation/fieldSchemas';
import type { Hono } from 'hono';
import { html } from 'hono/html';
import type { ServerConfig, ServerContext } from '../context';
import { type Html, renderPublicPage, SITE_NAME } from '../http/publicPage';
import { getRequestLanguage } from '../http/requestParsing';
import { getPhotoUrl } from '../media/photoUrls';
import { findPublicListing } from './publicListings';
import type { ListingRow } from './tables';

const OPEN_APP_TEXT = { ja: 'アプリで見る', en: 'Open in the app' };

function renderListingPage(config: ServerConfig, listing: ListingRow, language: Language): Html {
  const { id, name, description, coverMediaId } = listing;
  const photoUrl = coverMediaId && getPhotoUrl(config, coverMediaId, 'full');
  const price = formatYen(listing.price);
  const attributes = [
    SHIPPING_PAYER_LABELS[listing.shippingPayer][language],
    CONDITION_LABELS[listing.condition][language],
    LISTING_STATUS_LABELS[listing.status][language],
  ].join(' · ');
  const summary = `${price} · ${attributes}`;

  return renderPublicPage({
    language,
    title: name,
    head: html`
      <meta name="description" content="${summary}" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="${SITE_NAME[language]}" />
      <meta property="og:title" content="${name}" />
      <meta property="og:description" content="${summary}" />
      <meta property="og:url" content="${config.publicUrl}${getListingSharePath(id)}" />
      <meta property="og:image" content="${photoUrl}" />
      <meta name="twitter:card" content="summary_large_image" />
    `,
    body: html`
      <img src="${photoUrl}" alt="" />
      <h1>${name}</h1>
      <p class="price">${price}</p>
      <p>${attributes}</p>
      <a class="button" href="gareichi://listings/${id}">${OPEN_APP_TEXT[language]}</a>
      <p>${description}</p>
    `,
  });
}

function renderMissingPage(language: Language): Html {
  const title = REASONS.listing_not_found[language];
  return renderPublicPage({ language, title, body: html`<h1>${title}</h1>` });
}

/** Serves the page that a shared link opens. It shows only what a guest may see. */
export function mountSharePage(app: Hono, { db, config }: ServerContext): void {
  app.get(getListingSharePath(':id'), async c => {
    const language = getRequestLanguage(c);
    const listingId = idSchema.safeParse(c.req.param('id')).data;
    const listing = listingId && (await findPublicListing(db, listingId));
    c.header('Vary', 'Accept-Language');
    return listing
      ? c.html(renderListingPage(config, listing, language))
      : c.html(renderMissingPage(language), 404);
  });
}
