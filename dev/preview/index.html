<!doctype html>
<html lang="en" data-api-port="API_PORT">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalkline preview</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      .shell {
        display: flex;
        flex: 1;
        gap: 40px;
        justify-content: center;
        align-items: center;
        background: #e3e6f0;
        color: #0d112b;
        font:
          14px/1.4 BricolageGrotesque-Regular,
          sans-serif;
      }
      .shell iframe,
      .shell aside {
        height: min(844px, 100vh - 32px);
      }
      .shell iframe {
        width: 390px;
        border: 0;
        border-radius: 28px;
        background: #fff;
        box-shadow: 0 12px 32px #0d112b33;
      }
      .shell aside {
        width: 340px;
        overflow-y: auto;
      }
      .shell h2 {
        margin: 20px 0 8px;
        font:
          17px BricolageGrotesque-Bold,
          sans-serif;
      }
      .shell article {
        margin-bottom: 8px;
        padding: 10px 14px;
        border-radius: 12px;
        background: #fff;
        overflow-wrap: anywhere;
      }
      .shell small,
      .shell label {
        display: block;
        color: #5f6580;
      }
      .shell label {
        display: flex;
        justify-content: space-between;
        margin: 4px 0;
      }
      .shell select {
        width: 120px;
        padding: 2px 6px;
        border: 1px solid #c9cedd;
        border-radius: 8px;
        background: #fff;
        font: inherit;
      }
      .shell code {
        user-select: all;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
