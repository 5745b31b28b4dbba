import type { Language } from '@gareichi/core/i18n/language';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Hono } from 'hono';
import { html, raw } from 'hono/html';
import type { FakeKomoju } from './fakeKomoju';
import type { Session } from './resources';

const TEXTS = {
  ja: {
    title: 'テスト決済',
    note: '開発用の決済ページです。実際の請求は発生しません。',
    amount: 'お支払い金額',
    chooseCard: 'テストカードを選択',
    acceptedCard: '承認されるカード',
    refusedCard: '拒否されるカード',
    pay: '支払う',
    back: '支払わずに戻る',
    refused: 'カードが拒否されました。別のカードをお試しください。',
    closed: 'このお支払いは受付を終了しました。',
    payInCash: '店頭・ATMで支払ったことにする',
    paid: 'お支払いを受け付けました。',
  },
  en: {
    title: 'Test payment',
    note: 'This page is for development. No money is charged.',
    amount: 'Amount',
    chooseCard: 'Choose a test card',
    acceptedCard: 'Card that is accepted',
    refusedCard: 'Card that is refused',
    pay: 'Pay',
    back: 'Go back without paying',
    refused: 'The card was refused. Try another card.',
    closed: 'This payment is no longer open.',
    payInCash: 'Simulate paying in cash',
    paid: 'Payment received.',
  },
};

const STYLES = `
  * { box-sizing: border-box; margin: 0 }
  body { background: #f4f6f8; color: #0f172a; font: 15px/1.5 system-ui, sans-serif }
  main, form, fieldset { display: grid; gap: 12px }
  main { max-width: 420px; margin: auto; padding: 24px 16px }
  h1 { font-size: 17px }
  small { color: #566479; font-size: 13px }
  section, label { background: #fff; border: 1px solid #e5e7eb; border-radius: 12px; padding: 16px }
  strong { display: block; font-size: 32px }
  fieldset { border: 0; padding: 0 0 8px }
  legend { font-weight: bold; padding: 8px 0 }
  label { display: flex; gap: 12px; align-items: center; cursor: pointer }
  label:has(:checked) { border-color: #0f172a }
  label small { margin-left: auto; white-space: nowrap }
  input { accent-color: #0f172a }
  button { height: 52px; border: 0; border-radius: 12px; background: #0f172a; color: #fff; font: inherit; font-weight: bold; cursor: pointer }
  a { color: inherit; padding: 12px; text-align: center }
  [role] { border-radius: 12px; padding: 12px 16px; background: #e5e7eb }
  [role='alert'] { background: #fef2f2; color: #c81e1e }`;

type Html = ReturnType<typeof html>;

function renderPage(language: Language, amount: number, content: Html): Html {
  const texts = TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${texts.title}</title>
      <style>
        ${raw(STYLES)}
      </style>
      <main>
        <header>
          <h1>${texts.title}</h1>
          <small>${texts.note}</small>
        </header>
        <section><small>${texts.amount}</small><strong>${formatYen(amount)}</strong></section>
        ${content}
      </main>
    </html>`;
}

function isPayable(session: Session): boolean {
  return session.status === 'pending' && !session.expired;
}

function getReturnUrl(session: Session): string {
  return `${session.return_url}?session_id=${session.id}`;
}

function renderCardPage(session: Session, wasRefused: boolean): Html {
  const texts = TEXTS[session.default_locale];
  const form = html`<form method="post">
    ${wasRefused && html`<p role="alert">${texts.refused}</p>`}
    <fieldset>
      <legend>${texts.chooseCard}</legend>
      <label
        ><input type="radio" name="outcome" value="paid" checked />${texts.acceptedCard}<small
          >•••• 1111</small
        ></label
      >
      <label
        ><input type="radio" name="outcome" value="refused" />${texts.refusedCard}<small
          >•••• 0002</small
        ></label
      >
    </fieldset>
    <button>${texts.pay}</button>
  </form>`;
  return renderPage(
    session.default_locale,
    session.amount,
    html`${isPayable(session) ? form : html`<p role="status">${texts.closed}</p>`}
      <a href="${getReturnUrl(session)}">${texts.back}</a>`,
  );
}

/** The pages that a buyer sees: the card form, and the instructions for a cash code. */
export function createHostedPages(komoju: FakeKomoju): Hono {
  const pages = new Hono();

  pages.get('/sessions/:id', async c =>
    c.html(renderCardPage(await komoju.readSession(c.req.param('id')), false)),
  );

  pages.post('/sessions/:id', async c => {
    const session = await komoju.readSession(c.req.param('id'));
    if (!isPayable(session)) {
      return c.html(renderCardPage(session, false));
    }
    const isAccepted = (await c.req.parseBody()).outcome === 'paid';
    await komoju.settleResource(session.id, isAccepted ? 'paid' : 'refused');
    return isAccepted
      ? c.redirect(getReturnUrl(session), 303)
      : c.html(renderCardPage(session, true));
  });

  pages.get('/instructions/:id', async c => {
    const { locale, status, total } = await komoju.runExclusively(() =>
      komoju.readPayment(c.req.param('id')),
    );
    const texts = TEXTS[locale];
    const form = html`<form method="post"><button>${texts.payInCash}</button></form>`;
    const result = html`<p role="status">${status === 'captured' ? texts.paid : texts.closed}</p>`;
    return c.html(renderPage(locale, total, status === 'authorized' ? form : result));
  });

  pages.post('/instructions/:id', async c => {
    await komoju.settleResource(c.req.param('id'), 'paid');
    return c.redirect(c.req.path, 303);
  });
  return pages;
}
