@font-face { font-family: Archivo; font-weight: 500; font-display: swap; src: url('Archivo-500.woff2'); }
@font-face { font-family: Archivo; font-weight: 900; font-display: swap; src: url('Archivo-900.woff2'); }

:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --surface: #fff;
  --text: #0b0f19;
  --outline: #0b0f19;
  --secondary-text: #525a68;
  --primary: #0062e6;
  --link: #0062e6;
  --tint: #e6f0ff;
  --error: #d91a0f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0f19;
    --surface: #171c26;
    --text: #f5f7fa;
    --outline: #7c8799;
    --secondary-text: #a7b0bf;
    --link: #5aa5ff;
    --tint: #12284a;
    --error: #ff6b61;
  }
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 500 1rem/1.4 Archivo, sans-serif; }
main { max-width: 26rem; margin: 0 auto; padding: 48px 20px 32px 16px; }
h1 { font-size: 1.4375rem; font-weight: 900; line-height: 1.2; overflow-wrap: anywhere; }
.brand, .band, label, button, .button { font-weight: 900; letter-spacing: 0.06em; text-transform: uppercase; }
.brand { display: flex; align-items: center; gap: 12px; margin-bottom: 24px; font-size: 1.875rem; letter-spacing: 0; }
.card { overflow: hidden; border: 2px solid var(--outline); border-radius: 8px; background: var(--surface); box-shadow: 4px 4px 0 var(--primary); }
.band { padding: 8px 16px; background: var(--primary); color: #fff; font-size: 0.8125rem; }
form, .message { display: grid; gap: 8px; padding: 16px 16px 24px; }
label { margin-top: 8px; font-size: 0.8125rem; }
input, button, .button { width: 100%; min-height: 54px; border: 2px solid var(--outline); border-radius: 6px; font-family: inherit; font-size: 1rem; }
input { padding: 0 12px; background: var(--surface); color: inherit; font-weight: 500; }
input:focus { border-color: var(--primary); outline: 1px solid var(--primary); }
button, .button { margin-top: 16px; background: var(--primary); box-shadow: 4px 4px 0 var(--outline); color: #fff; cursor: pointer; }
button:active, .button:active { box-shadow: none; transform: translate(4px, 4px); }
.error { color: var(--error); }
.button, .link { display: grid; place-items: center; text-align: center; }
.button { text-decoration: none; }
.link { min-height: 48px; margin: 8px 0 -12px; color: var(--link); }
.hint { color: var(--secondary-text); font-size: 0.875rem; }
.code { padding: 12px; border: 2px solid var(--outline); border-radius: 6px; background: var(--tint); font: 700 1.125rem ui-monospace, monospace; overflow-wrap: anywhere; user-select: all; }
