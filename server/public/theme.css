/* The app's design tokens (src/design) and the element defaults of every page. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/inter-latin-600-normal.woff2');
}
@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/montserrat-latin-700-normal.woff2');
}

:root {
  color-scheme: light dark;
  --heading-font: Montserrat, system-ui, sans-serif;
  --field-radius: 12px;
  --button-radius: 14px;
  --card-radius: 16px;
  --panel-radius: 24px;
  --full-radius: 999px;
  --touch-target: 44px;
  --card-shadow: 0 2px 8px rgb(10 22 25 / 5%);
  --floating-shadow: 0 6px 20px rgb(10 22 25 / 20%);
  --brand-gradient: linear-gradient(135deg, #0c5666, #147d8a);
  --on-media: #ffffff;
  --media-background: #000000;
  --scrim: rgb(6 16 19 / 62%);

  --background: #f5f9f9;
  --surface: #ffffff;
  --primary: #0c5666;
  --on-primary: #ffffff;
  --primary-tint: #e3eff1;
  --text: #10282f;
  --secondary-text: #516a73;
  --divider: #dae5e7;
  --field-border: #7a9198;
  --success: #00735a;
  --success-tint: #ddf4ea;
  --warning: #8a5a00;
  --warning-tint: #fff2d6;
  --danger: #c22f2f;
  --danger-tint: #fdeceb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1619;
    --surface: #132327;
    --primary: #7ad6df;
    --on-primary: #06262d;
    --primary-tint: #1a363c;
    --text: #e9f3f4;
    --secondary-text: #9db4b9;
    --divider: #24393e;
    --field-border: #62797f;
    --success: #6fddb8;
    --success-tint: #12352c;
    --warning: #f2c56b;
    --warning-tint: #372b10;
    --danger: #ff9a90;
    --danger-tint: #3a1c1b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font-family: var(--heading-font);
  line-height: 1.25;
}

h1 {
  font-size: 1.625rem;
}

h2 {
  font-size: 1.25rem;
}

hgroup {
  display: grid;
  gap: 4px;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
