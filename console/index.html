<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#1565C0" />
        <link rel="icon" type="image/svg+xml" href="./src/assets/logo.svg" />
        <title>Sambang</title>
    </head>
    <body>
        <noscript>Turn on JavaScript to use Sambang.</noscript>
        <div id="root"></div>
        <script type="module" src="./src/main.jsx"></script>
    </body>
</html>
