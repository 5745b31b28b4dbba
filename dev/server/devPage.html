<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Gareichi dev tools</title>
    <style>
      body {
        max-width: 760px;
        margin: 32px auto;
        padding: 0 16px;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: #0f172a;
      }
      h2 {
        margin: 32px 0 8px;
        font-size: 18px;
        color: #21357c;
      }
      table {
        width: 100%;
        border-collapse: collapse;
      }
      td {
        padding: 8px 12px 8px 0;
        border-top: 1px solid #e5e7eb;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      table:empty::before {
        content: 'None';
        color: #566479;
      }
      button {
        margin: 2px 4px 2px 0;
        padding: 8px 16px;
        border: 0;
        border-radius: 99px;
        background: #e9eeff;
        color: #00f;
        font: inherit;
        white-space: nowrap;
        cursor: pointer;
      }
      input {
        padding: 6px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Gareichi dev tools</h1>
    <p>
      <a href="/app/">App</a> · <a href="/console/">Console</a> ·
      <a href="/openapi.json">OpenAPI</a>
    </p>
    <h2>Business clock</h2>
    <p id="clock"></p>
    <form id="clock-form">
      <p id="clock-buttons"></p>
      <label>Japan time <input name="time" type="datetime-local" required /></label>
      <button>Move</button>
    </form>
    <h2>Orders awaiting payment</h2>
    <table id="payments"></table>
    <h2>Test logins</h2>
    <table id="logins"></table>
    <h2>Mail and SMS, newest first</h2>
    <table id="outbox"></table>
    <script type="module">
      const DAY_MS = 86_400_000;
      const japanTimeFormat = new Intl.DateTimeFormat('en-GB', {
        dateStyle: 'full',
        timeStyle: 'short',
        timeZone: 'Asia/Tokyo',
      });

      async function getJson(path) {
        return (await fetch(path)).json();
      }

      async function postAndReload(path, body) {
        const response = await fetch(path, { method: 'POST', body: JSON.stringify(body) });
        if (!response.ok) {
          alert(await response.text());
        }
        location.reload();
      }

      function createButton(label, path, body) {
        return Object.assign(document.createElement('button'), {
          type: 'button',
          textContent: label,
          onclick: () => postAndReload(path, body),
        });
      }

      function appendRow(tableId, cells) {
        const row = document.getElementById(tableId).insertRow();
        cells.forEach(cell => row.insertCell().append(cell));
      }

      function findNextWeekday(instant, weekdayName) {
        const nextDay = new Date(instant.getTime() + DAY_MS);
        return japanTimeFormat.format(nextDay).startsWith(weekdayName)
          ? nextDay
          : findNextWeekday(nextDay, weekdayName);
      }

      const now = new Date((await getJson('/dev/clock')).now);
      document.getElementById('clock').textContent = `${japanTimeFormat.format(now)} in Japan`;
      document
        .getElementById('clock-buttons')
        .append(
          createButton('Next Saturday', '/dev/clock', { now: findNextWeekday(now, 'Saturday') }),
          createButton('Next Tuesday', '/dev/clock', { now: findNextWeekday(now, 'Tuesday') }),
          createButton('Real time', '/dev/clock', { now: null }),
        );
      document.getElementById('clock-form').onsubmit = event => {
        event.preventDefault();
        postAndReload('/dev/clock', { now: `${event.target.time.value}:00+09:00` });
      };

      for (const { role, email, password } of (await getJson('/dev/logins')).items) {
        appendRow('logins', [role, email, password]);
      }
      for (const { to, subject = 'SMS', text } of (await getJson('/dev/outbox')).items.reverse()) {
        appendRow('outbox', [to, `${subject}\n${text}`]);
      }
      for (const { orderId, listingName } of (await getJson('/dev/payments')).items) {
        const path = `/dev/payments/${orderId}`;
        appendRow('payments', [
          listingName,
          createButton('Pay', path, { outcome: 'paid' }),
          createButton('Refuse', path, { outcome: 'refused' }),
        ]);
      }
    </script>
  </body>
</html>
