import type { Hono } from 'hono';
import { html } from 'hono/html';

const LEGAL_PAGES = [
  { path: '/dev/terms', title: '利用規約 / Terms of use', setting: 'TERMS_URL' },
  { path: '/dev/privacy', title: 'プライバシーポリシー / Privacy policy', setting: 'PRIVACY_URL' },
];

/** Stands in for the pages that the operator publishes. */
export function mountLegalPages(app: Hono): void {
  for (const { path, title, setting } of LEGAL_PAGES) {
    app.get(path, c =>
      c.html(
        html`<!doctype html>
          <html lang="ja">
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <title>${title}</title>
            <body style="margin: 24px; font: 15px/1.7 sans-serif; background: white">
              <h1 style="font-size: 18px">${title}</h1>
              <p>開発用のページです。本番では ${setting} に設定したページが開きます。</p>
              <p lang="en">A development page. Production opens the page set in ${setting}.</p>
            </body>
          </html>`,
      ),
    );
  }
}
