<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>City Plans</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #201925;
                color-scheme: dark;
            }
            #root {
                display: flex;
            }
            /* An icon keeps its size beside long text, as on a phone. */
            svg {
                flex-shrink: 0;
            }
            /* A field shows its focus with its own border, and a sheet needs none. */
            input:not([type='checkbox']),
            textarea,
            [aria-modal] {
                outline: none;
            }
            /* A sheet waits below its frame. Focusing a field while it rises would scroll a frame that only hid it. */
            [aria-modal] > div {
                overflow: clip !important;
            }
        </style>
    </head>
    <body>
        <noscript>City Plans needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
