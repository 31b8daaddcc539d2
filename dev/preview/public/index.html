<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bellpack preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: 0 auto;
      }
      /* As on a phone, inputs show focus by their own border, and a switch's thumb keeps its color. */
      input,
      textarea {
        outline: none;
      }
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
