<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Returning to Nabz</title>
  </head>
  <body onload="document.forms[0].submit()">
    <form method="post" action="{{ return_path }}">
      <input type="hidden" name="result" value="{{ result }}" />
      <noscript><button>Return to Nabz</button></noscript>
    </form>
  </body>
</html>
