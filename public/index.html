<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="google" content="notranslate" />
    <title>Creative Notes</title>
    <!--launch-->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Spacing stays fixed, as on phones. The browser's text size reaches text through the theme. */
      html {
        font-size: 16px;
        caret-color: var(--color-caret);
        scrollbar-color: var(--color-scrollbar) transparent;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      ::selection {
        background: var(--color-text-selection);
      }
      :focus-visible,
      .focus-host:has(:focus-visible) {
        outline: 2px solid var(--color-focus);
        outline-offset: 2px;
      }
      .focus-host :focus-visible {
        outline: none;
      }
      /* Interface text follows the interface. The user's own keeps its direction, and lines up with the rest. */
      [dir='auto']:not(.user-text, input, textarea) {
        direction: inherit;
      }
      input {
        text-overflow: ellipsis;
      }
      button {
        text-align: inherit;
      }
      .user-text {
        text-align: -webkit-match-parent;
        text-align: match-parent;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
