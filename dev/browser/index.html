<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Longsheet</title>
    <link rel="icon" href="../../src/assets/logo.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="app"></main>

    <aside id="switches" aria-label="Preview settings">
      <label><input type="checkbox" name="wide" /> Full width</label>
      <label><input type="checkbox" name="offline" /> Offline</label>
      <label>
        Plan
        <select name="plan">
          <option value="unlimited">Unlimited</option>
          <option value="pro">Pro</option>
          <option value="free">Free</option>
        </select>
      </label>
    </aside>

    <script type="module" src="./main.tsx"></script>
  </body>
</html>
