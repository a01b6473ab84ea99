<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta http-equiv="refresh" content="0; url=nabz://checkout" />
    <title>Return to Nabz</title>
    <style>
      body {
        display: grid;
        place-content: center;
        min-height: 90vh;
        margin: 0 24px;
        background: #f8fafc;
        color: #0f172a;
        font:
          16px/1.6 system-ui,
          sans-serif;
        text-align: center;
      }
      a {
        display: block;
        margin-top: 24px;
        padding: 16px;
        border-radius: 12px;
        background: #0f766e;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
          color: #f1f5f9;
        }
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Return to Nabz</h1>
      <p>The app shows the result of your payment.</p>
      <p lang="ur" dir="rtl">ادائیگی کا نتیجہ ایپ میں دیکھیں۔</p>
      <a href="nabz://checkout">Open Nabz · <span lang="ur">نبض کھولیں</span></a>
    </main>
  </body>
</html>
