body {
  --gutter: 16px;
  --page-padding: max(var(--gutter), (100% - 1168px) / 2);

  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100svh;
}

main { flex: 1; }

.site-header {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 60px;
  padding: 12px var(--page-padding);
  background: var(--surface);
}

.site-header .button { display: none; flex: none; min-width: 126px; }
.logo { flex: none; max-width: min(40%, 220px); max-height: 36px; border-radius: 8px; }
.brand-name { flex: 1; font-size: 1.0625rem; font-weight: 600; letter-spacing: -0.02em; line-height: 1.25; }

.report {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  padding-inline: var(--page-padding);
}

.player { margin-inline: calc(-1 * var(--gutter)); }
.player .notice { margin: 12px var(--gutter) 0; }

.player video, .player img {
  width: 100%;
  height: auto;
  max-height: max(62vh, 240px);
  background: var(--letterbox);
  object-fit: contain;
  scroll-margin-block: 16px;
}

.heading { padding-top: 4px; }
.heading h1 { font-size: 1.375rem; letter-spacing: -0.025em; line-height: 1.27; }
.eyebrow { color: var(--text-secondary); font-size: 0.875rem; font-weight: 600; }
.summary { display: flex; flex-wrap: wrap; align-items: center; gap: 6px 10px; margin-top: 6px; }
.eyebrow, .summary-long { display: none; }

.details { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 12px; }

.site-footer {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-inline: var(--page-padding);
  padding-block: 24px;
}

.site-footer strong { font-weight: 600; }

.status { display: grid; place-items: center; padding: 24px 20px 0; }
.status > .card { gap: 8px; width: 100%; max-width: 420px; padding: 36px 24px; text-align: center; }
.status .disc { --disc-size: 96px; position: relative; margin: 0 auto 12px; }
.status .disc .spinner { position: absolute; inset: 0; color: var(--info); animation-duration: 1.4s; }
.status h1 { font-size: 1.375rem; letter-spacing: -0.025em; line-height: 1.27; text-wrap: balance; }
.status-message { color: var(--text-secondary); text-wrap: pretty; }
.status > .card > .button, .status .comment-form { margin-top: 16px; }

/* A phone in landscape is wide enough, but its video would start below the first screen. */
@media (min-width: 700px) and (min-height: 480px), (min-width: 960px), print {
  body { --gutter: 24px; }
  .site-header { gap: 14px; min-height: 76px; border-bottom: 1px solid var(--border); }
  .site-header .button { display: inline-flex; }
  .logo { max-height: 52px; border-radius: 12px; }
  .brand-name { font-size: 1.375rem; font-weight: 700; }
  .report { grid-template-areas: 'heading' 'player' 'details' 'comments'; gap: 16px 24px; padding-top: 24px; }
  .heading { grid-area: heading; padding-block: 0 8px; }
  .heading h1 { margin-top: 4px; font-size: 2rem; letter-spacing: -0.032em; line-height: 1.2; }
  .summary { column-gap: 12px; margin-top: 8px; }
  .eyebrow, .summary-long { display: block; }
  .summary-short { display: none; }
  .player { grid-area: player; }
  .player, .player .notice { margin-inline: 0; }
  .player video, .player img { border-radius: var(--radius-card); }
  .details { grid-area: details; gap: 16px; }
  .comments { grid-area: comments; }

  .report + .site-footer {
    flex-direction: row;
    justify-content: space-between;
    margin-top: 48px;
    padding-block: 28px;
    border-top: 1px solid var(--border);
  }
}

@media screen and (orientation: landscape) and (max-height: 479.98px) {
  .player video { max-height: calc(100vh - 60px); max-height: calc(100svh - 60px); }
}

@media screen and (min-width: 660px) and (max-width: 959.98px) {
  .details { grid-template-columns: 1fr 1fr; }
  .details > .card { justify-content: space-between; }
  .details:not(:has(.map)) .integrity { grid-area: 1 / 2 / span 3; }
  .details:has(.map) .times .facts > div { padding-block: 20px; }
}

@media screen and (min-width: 960px) {
  .site-header { min-height: 92px; }

  .report {
    grid-template: 'heading heading' auto 'player details' auto 'comments details' 1fr / minmax(0, 1fr) 360px;
    align-items: start;
    padding-top: 40px;
  }

  .heading { padding-bottom: 12px; }
  .heading h1 { margin-top: 8px; font-size: 2.5rem; }
  .summary { font-size: 1rem; }
  .player video { max-height: clamp(441px, 100vh - 290px, 720px); }
}
