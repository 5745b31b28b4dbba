import type { Language } from '@gareichi/core/i18n/language';
import { html } from 'hono/html';

export const SITE_NAME = { ja: 'ガレイチ', en: 'Gareichi' };

export type Html = ReturnType<typeof html>;

interface PublicPage {
  language: Language;
  title: string;
  /** Further elements for `<head>`. */
  head?: Html;
  body: Html;
}

/** Wraps `body` in the document that the server-rendered pages share. */
export function renderPublicPage({ language, title, head, body }: PublicPage): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | ${SITE_NAME[language]}</title>
        ${head}
        <style>
          body {
            max-width: 32rem;
            margin: auto;
            padding: 1rem;
            color: #0f172a;
            background: #fff;
            font:
              15px/1.7 'Noto Sans JP',
              sans-serif;
            overflow-wrap: anywhere;
          }
          header {
            margin-bottom: 0.75rem;
            color: #0000ff;
            font-size: 20px;
            font-weight: 700;
          }
          h1 {
            font-size: 20px;
            line-height: 1.5;
          }
          h2 {
            font-size: 17px;
          }
          img {
            width: 100%;
            aspect-ratio: 1;
            object-fit: cover;
            border-radius: 16px;
          }
          dt {
            color: #21357c;
            font-weight: 700;
          }
          dd,
          p {
            margin: 0 0 1rem;
            white-space: pre-wrap;
          }
          .price {
            margin: 0;
            font-size: 24px;
            font-weight: 700;
          }
          .button {
            display: block;
            margin-bottom: 1.5rem;
            padding: 14px;
            border-radius: 999px;
            color: #fff;
            background: #0000ff;
            font-weight: 700;
            text-align: center;
            text-decoration: none;
          }
          @media (prefers-color-scheme: dark) {
            body {
              color: #f8fafc;
              background: #0b1020;
            }
            header {
              color: #9c9cff;
            }
            dt {
              color: #c3ccff;
            }
            .button {
              color: #0b1020;
              background: #9c9cff;
            }
          }
        </style>
      </head>
      <body>
        <header>${SITE_NAME[language]}</header>
        <main>${body}</main>
      </body>
    </html>`;
}
