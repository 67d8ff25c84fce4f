<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beatpath</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* The splash screen's colour. */
      #root,
      .phone {
        display: flex;
        flex: 1;
        min-width: 0;
        background: #1b2027;
      }
      /* As on a phone, a covered screen stays laid out. Otherwise its list would lose its place. */
      .phone div[style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      .controls {
        display: none;
      }

      @media (min-width: 900px) {
        #root {
          display: grid;
          grid-template: minmax(0, 1fr) / 1fr 390px 1fr;
          align-items: center;
          gap: 32px;
          background: #4a4f57;
        }
        .phone {
          grid-column: 2;
          height: min(844px, 100% - 32px);
          overflow: hidden;
          border-radius: 32px;
          box-shadow:
            0 0 0 6px #0b0c0e,
            0 24px 60px #0008;
        }
        .controls {
          display: grid;
          gap: 10px;
          width: 210px;
          color: #f0f2f4;
          font:
            14px/1.4 system-ui,
            sans-serif;
        }
        .controls h2,
        .controls p {
          margin: 0;
          font-size: inherit;
        }
        .controls button {
          padding: 8px;
          border: 0;
          border-radius: 8px;
          color: #15181c;
          background: #f0f2f4;
          font: inherit;
          cursor: pointer;
        }
        .controls input[type="file"] {
          width: 100%;
          margin-top: 4px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
