/* Light and neutral in every colour scheme, so that the sender's brand leads. */
:root {
  --background: #f6f5f2;
  --surface: #fff;
  --surface-muted: #ecebe7;
  --border: #e3e1dc;
  --border-strong: #838b99;
  --text: #0e1c33;
  --text-hover: #24375a;
  --text-secondary: #4c586c;
  --success: #0a6844;
  --success-tint: #dff4e8;
  --info: #1950b0;
  --info-tint: #e3edfd;
  --warning: #7a4d00;
  --warning-tint: #fdf0cd;
  --danger: #b3143a;
  --danger-tint: #fde6ea;
  --letterbox: #080f1c;
  --radius-card: 22px;
  --radius-control: 16px;

  color-scheme: only light;
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

*, ::before, ::after { box-sizing: border-box; margin: 0; }

body {
  background: var(--background);
  color: var(--text);
  font: 1rem / 1.375 'Inter Variable', system-ui, sans-serif;
  letter-spacing: -0.011em;
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

h2 { font-size: 1rem; font-weight: 600; }
a { color: inherit; text-underline-offset: 2px; }
img, video { display: block; }
button, input, textarea { color: inherit; font: inherit; letter-spacing: inherit; text-rendering: inherit; }
button { padding: 0; border: 0; background: none; cursor: pointer; }

:focus-visible { outline: 2px solid var(--info); outline-offset: 2px; }
[hidden] { display: none !important; }

.secondary { color: var(--text-secondary); font-size: 0.875rem; letter-spacing: -0.006em; line-height: 1.43; }
.caption { color: var(--text-secondary); font-size: 0.8125rem; letter-spacing: -0.003em; }

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media screen {
  .print-only { display: none !important; }
}

@media (scripting: none) {
  .script-only { display: none !important; }
}

@media (prefers-reduced-motion: reduce) {
  *, ::before, ::after { animation: none !important; transition: none !important; }
}
