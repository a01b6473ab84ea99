<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Nabz</title>
  <style>
    body { display: grid; place-content: center; min-height: 90vh; font: 16px system-ui; background: #f8fafc; }
    button { padding: 16px 24px; border: 0; border-radius: 12px; font: inherit; line-height: 1.8; color: #fff; background: #0f766e; }
  </style>
</head>
<body>
  <form method="post" action="{{ checkout_url }}">
    {%- for (name, value) in fields %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
    {%- endfor %}
    <button>Continue to JazzCash<br><span lang="ur">جاز کیش پر جائیں</span></button>
  </form>
  <script>document.forms[0].submit();</script>
</body>
</html>
