<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nabz</title>
    <style>
      html {
        height: 100%;
        background: #cbd5e1;
      }
      /* A phone-wide column. The transform keeps sheets, which are position: fixed, inside it. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
