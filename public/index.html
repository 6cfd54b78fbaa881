<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                overflow: hidden;
                overscroll-behavior: none;
                background: #14162b;
            }
            body {
                image-rendering: pixelated;
                scrollbar-color: #8a8a8a transparent;
                touch-action: manipulation;
            }
            #root {
                display: flex;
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
