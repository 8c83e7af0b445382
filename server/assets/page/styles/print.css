@page { margin: 12mm; }

@media print {
  :root { --radius-card: 12px; font-size: 12.5px; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { --page-padding: 0; display: block; min-height: 0; background: none; }
  .screen-only { display: none !important; }

  .site-header { min-height: 0; padding-block: 0 10px; }
  .logo { max-width: 22%; max-height: 44px; }
  .share-link { max-width: 42%; text-align: end; }
  .share-link strong { display: block; color: var(--text); font-size: 1rem; font-weight: 600; }
  .share-link code { font-size: 0.72rem; }
  .qr-code { flex: none; width: 22mm; height: 22mm; }

  .report {
    grid-template:
      'heading heading heading' auto
      'player player location' auto
      'sender integrity integrity' auto
      'times integrity integrity' auto
      'comments comments comments' auto / minmax(0, 1fr) 100px 236px;
    gap: 10px;
    padding-top: 14px;
  }

  .heading { padding-bottom: 4px; }
  .details { display: contents; }
  .details > .card { justify-content: space-between; gap: 8px; padding: 12px; }
  .details > .card, .player, .comment, .site-footer { break-inside: avoid; }
  .sender { grid-area: sender; }
  .times { grid-area: times; }
  .location { grid-area: location; }
  .integrity { grid-area: integrity; }
  .map { width: calc(100% + 24px); margin: -12px -12px 0; }
  .facts, .integrity .facts { margin-block: -4px; }
  .facts > div { padding-block: 5px; }

  .player { position: relative; min-height: 225px; }
  .player img { position: absolute; height: 100%; max-height: none; background: var(--surface-muted); }

  .comments { display: block; padding: 6px 0 0; border: 0; }
  .comments h2 { break-after: avoid; }
  .comment-list { display: block; margin-block: 0 10px; }
  .comment { margin-top: 8px; }
  .comments-empty { justify-items: start; padding-block: 8px 0; }
  .report + .site-footer { margin-top: 14px; padding-block: 10px 0; }
}
