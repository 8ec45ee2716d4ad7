<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #phone {
        position: relative;
        display: flex;
        flex-direction: column;
        width: 100%;
        height: 100%;
        overflow: clip;
        background: light-dark(#f8f9fa, #111316);
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
        isolation: isolate;
      }
      #root:empty::before {
        content: 'Loading…';
        margin: auto;
        font: 16px system-ui;
        color: light-dark(#5c6773, #a4adb8);
      }
      #keyboard {
        flex: none;
        user-select: none;
        --slide: 150ms;
      }
      @media (prefers-reduced-motion) {
        #keyboard {
          --slide: 0s;
        }
      }
      @media (min-width: 600px) and (min-height: 520px) and (pointer: fine) {
        body {
          display: grid;
          place-items: center;
          background: light-dark(#e4e7eb, #060708);
        }
        #phone {
          width: 412px;
          height: min(892px, 100vh - 40px);
          border-radius: 20px;
          box-shadow:
            0 0 0 8px light-dark(#1f2933, #2d3138),
            0 24px 64px rgba(0, 0, 0, 0.35);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Coral Keyboard needs JavaScript.</noscript>
    <div id="phone">
      <div id="root"></div>
      <div id="keyboard"></div>
    </div>
  </body>
</html>
