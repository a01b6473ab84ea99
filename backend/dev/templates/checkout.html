<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test Wallet</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { background: #f8fafc; color: #0f172a; font: 16px/1.4 system-ui, sans-serif; }
      header {
        padding: 40px 24px 88px; border-radius: 0 0 32px 32px; color: #fff; text-align: center;
        background: #4338ca linear-gradient(135deg, #4338ca, #7e22ce);
      }
      header svg { width: 64px; height: 64px; padding: 16px; border-radius: 50%; background: #fff3; }
      h1 { margin-top: 8px; font-size: 22px; }
      main { max-width: 420px; margin: -64px auto 0; padding: 0 16px 24px; }
      form { padding: 24px; border: 1px solid #e2e8f0; border-radius: 20px; background: #fff; }
      .amount { margin-bottom: 16px; color: #475569; text-align: center; }
      .amount strong { display: block; color: #0f172a; font-size: 36px; }
      dl div { display: flex; justify-content: space-between; gap: 16px; padding: 12px 0; border-top: 1px solid #e2e8f0; }
      dt { color: #475569; font-size: 14px; }
      dd { font-size: 14px; font-weight: 600; overflow-wrap: anywhere; }
      button { width: 100%; height: 52px; margin-top: 12px; border: 0; border-radius: 12px; font: inherit; font-weight: 600; cursor: pointer; }
      button[value='true'] { background: #4338ca; color: #fff; }
      button[value='false'] { background: #f1f5f9; color: #334155; }
      .note { margin-top: 16px; padding: 12px 16px; border-radius: 12px; background: #fef3c7; color: #92400e; font-size: 14px; }
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" aria-hidden="true">
        <rect x="2" y="5" width="20" height="15" rx="3" />
        <path d="M22 10h-5a2.500 2.500 0 0 0 0 5h5" />
      </svg>
      <h1>Test Wallet</h1>
    </header>
    <main>
      <form method="post" action="/dev/charges/{{ charge.gateway_ref }}/checkout">
        <p class="amount">
          Amount to pay <strong>Rs <data id="amount" value="{{ charge.amount_pkr }}">{{ charge.amount_pkr }}</data></strong>
        </p>
        <dl>
          <div><dt>To</dt><dd>Nabz</dd></div>
          <div><dt>For</dt><dd>{{ description }}</dd></div>
          <div><dt>Reference</dt><dd>{{ charge.gateway_ref }}</dd></div>
        </dl>
        <input type="hidden" name="amountPkr" value="{{ charge.amount_pkr }}" />
        <button name="isApproved" value="true">Approve payment</button>
        <button name="isApproved" value="false">Decline</button>
      </form>
      <p class="note">
        No money moves here. An amount that ends in 1 fails, and one that ends in 2 arrives after two and a half minutes.
      </p>
    </main>
    <script>
      const amount = document.getElementById('amount');
      amount.textContent = Number(amount.value).toLocaleString('en');
    </script>
  </body>
</html>
