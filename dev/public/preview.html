<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dayleaf preview</title>
        <link rel="icon" href="/logo.svg" />
        <link rel="stylesheet" href="/preview.css" />
        <script type="module" src="/preview.js"></script>
    </head>
    <body>
        <main class="phone">
            <iframe
                id="app"
                title="The Dayleaf app"
                allow="microphone; camera; autoplay; clipboard-write"
            ></iframe>
        </main>
        <aside class="panel">
            <header>
                <img src="/logo.svg" alt="" width="48" height="48" />
                <div>
                    <h1>Dayleaf</h1>
                    <p class="muted">The phone app, previewed in a browser</p>
                </div>
                <a id="website-link" class="button" target="_blank" hidden>Open the website</a>
            </header>
            <p id="status" class="notice" role="status">
                Bundling the app. The first start can take a few minutes.
            </p>
            <div id="tools" hidden>
                <section>
                    <h2>Demo logins</h2>
                    <p class="muted">
                        Click to copy. The voice account has a library and plans; the free one starts empty.
                    </p>
                    <ul id="logins"></ul>
                </section>
                <section>
                    <h2>Fakes</h2>
                    <p class="muted">
                        Choose how the store answers, then open Subscription. Nothing is charged.
                    </p>
                    <ul id="commands"></ul>
                </section>
                <section>
                    <h2>Sent mail</h2>
                    <p class="muted">Password reset codes and reports appear here instead of being sent.</p>
                    <ul id="mail"></ul>
                </section>
            </div>
        </aside>
    </body>
</html>
