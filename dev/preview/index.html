<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sambang phone preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./frame.css" />
    </head>
    <body>
        <div class="phone">
            <iframe title="Sambang"></iframe>
        </div>
        <form>
            <h1>Sambang</h1>
            <p>The phone app, in a browser. A reload restarts the app and keeps its data.</p>
            <label>Airplane mode <input type="checkbox" role="switch" name="airplaneMode" /></label>
            <label
                >Large text (130%) <input type="checkbox" role="switch" name="largeText"
            /></label>
            <button type="button">Erase the phone's data</button>
        </form>
        <script type="module" src="./frame.js"></script>
    </body>
</html>
