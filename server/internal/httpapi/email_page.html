<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{{.Title}} · Kosong</title>
    <style>
      :root { --background: #f4f6fd; --header: #002682; --surface: #ffffff; --text: #000c29; --secondary: #535d82; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #070d22; --header: #0e2263; --surface: #121b3a; --text: #edf0ff; --secondary: #a3add3; }
      }
      body { margin: 0; background: var(--background); color: var(--text); font: 1rem/1.5 'Plus Jakarta Sans', system-ui, sans-serif; }
      header { padding: 32px 16px 72px; border-radius: 0 0 28px 28px; background: var(--header); color: #c9d4ff; text-align: center; }
      header strong { display: block; color: #ffffff; font-size: 1.625rem; font-weight: 800; }
      main { box-sizing: border-box; width: min(100% - 32px, 440px); margin: -44px auto 32px; padding: 24px; border-radius: 16px; background: var(--surface); box-shadow: 0 4px 24px #000c2914; }
      h1 { margin: 0 0 8px; font-size: 1.375rem; line-height: 1.25; }
      p { margin: 0; color: var(--secondary); }
      button { width: 100%; margin-top: 24px; padding: 14px; border: 0; border-radius: 14px; background: #a6ec4d; color: #0b2400; font: inherit; font-weight: 700; cursor: pointer; }
      button:active { opacity: 0.8; }
    </style>
  </head>
  <body>
    <header><strong>Kosong</strong> Weekly digest</header>
    <main>
      <h1>{{.Title}}</h1>
      <p>{{.Text}}</p>
      {{with .Button}}<form method="post"><button>{{.}}</button></form>{{end}}
    </main>
  </body>
</html>
