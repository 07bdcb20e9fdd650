<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Snipfold in-memory server</title>
    <style>
      body {
        max-width: 40rem;
        margin: 1rem auto;
        font-family: system-ui;
      }
      img {
        width: 100%;
        margin-bottom: 1rem;
        outline: 1px solid lightgray;
      }
    </style>
  </head>
  <body>
    <h1></h1>
    <p>The in-memory server lists the pages. The page-turning viewer needs the real server.</p>
    <script type="module">
      const shareUrl = location.pathname.replace('/v/', '/shares/');

      async function requestAccessKey() {
        const response = await fetch(`${shareUrl}/unlock`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ passcode: prompt('Passcode') ?? '' }),
        });
        return (await response.json()).accessKey;
      }

      const isLocked = (await fetch(`${shareUrl}/manifest`)).status === 403;
      const query = isLocked ? `?key=${await requestAccessKey()}` : '';
      const manifest = await (await fetch(`${shareUrl}/manifest${query}`)).json();

      document.querySelector('h1').textContent = manifest.title ?? manifest.detail;
      manifest.pages?.forEach((page, index) => {
        const image = new Image();
        image.src = `${shareUrl}/pages/${index}${query}`;
        image.alt = page.text;
        document.body.append(image);
      });
    </script>
  </body>
</html>
