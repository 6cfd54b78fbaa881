<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>%WEB_TITLE%</title>
        <meta name="theme-color" content="#14162b" />
        <link rel="manifest" href="manifest.json" />
        <link rel="apple-touch-icon" href="icon-512.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
                overscroll-behavior: none;
                background: #14162b;
            }
            body {
                image-rendering: pixelated;
                scrollbar-color: #8a8a8a transparent;
                touch-action: manipulation;
                /* Holding an icon names it, and must not offer to save its picture. */
                -webkit-touch-callout: none;
            }
            /* With hidden overflow anywhere above, Chrome ignores overscroll-behavior and takes a
               swipe to the right for its Back button. */
            #root {
                display: flex;
                overflow: clip;
            }
            /* The pixel font would squeeze "fi" into one cell. */
            * {
                font-variant-ligatures: none !important;
            }
        </style>
    </head>
    <body>
        <noscript>This editor needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
