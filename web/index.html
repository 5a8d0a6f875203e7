<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Base, hardener, thinner and additive for two-component coatings."
    />
    <meta name="theme-color" content="#0c2d50" />
    <meta name="color-scheme" content="only light" />
    <title>Paint Mix Calculator</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" as="font" href="./generated/Roboto-Regular.woff2" crossorigin />
    <link rel="preload" as="font" href="./generated/Roboto-Medium.woff2" crossorigin />
    <link rel="preload" as="font" href="./generated/Roboto-Bold.woff2" crossorigin />
    <link rel="preload" as="font" href="./generated/MaterialDesignIcons.woff2" crossorigin />
    <style>
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        font-display: swap;
        src: url('./generated/Roboto-Regular.woff2');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        font-display: swap;
        src: url('./generated/Roboto-Medium.woff2');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        font-display: swap;
        src: url('./generated/Roboto-Bold.woff2');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('./generated/MaterialDesignIcons.woff2');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #f2f5f7;
      }
      #root {
        display: flex;
      }
      /* Dark outside and light inside, so that the ring shows on any colour. */
      :focus-visible:not(input, textarea) {
        outline: 3px solid #101c26;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px #fff;
      }
      /* A text field draws its own ring. This one shows only in forced colours. */
      :is(input, textarea):focus-visible {
        outline: 2px solid transparent;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
