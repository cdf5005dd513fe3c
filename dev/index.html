<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yardtill</title>
    <link rel="icon" href="/assets/assets/logo.svg" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('/assets/assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: Inter-Medium;
        src: url('/assets/assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('/assets/assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: Inter-Bold;
        src: url('/assets/assets/fonts/Inter-Bold.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #15803d;
      }
      #root {
        display: flex;
        position: relative;
      }
      /* Phones have no persistent scroll bars, and text fields draw their own focus outline. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A browser scrolls a clipped view to reveal a focused child, such as an opening sheet's field. */
      div[style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* On a phone a covered screen keeps its layout. Without one, a list measures no rows and renders all. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Metro resolves the sortable grid's `Platform.select` to its iOS shadow, which a browser draws black. */
      div[style*='drop-shadow'] {
        box-shadow: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
