.sender h2 { font-size: 1.0625rem; }
.contact-actions { display: flex; gap: 8px; }
.contact-actions .button { flex: 1; }

.location { overflow: hidden; }
.map { width: calc(100% + 32px); height: auto; margin: -16px -16px 0; background: var(--surface-muted); }
.coordinates { font-weight: 600; }
.location-missing { --disc-size: 4rem; gap: 14px; margin-block: auto; }
.map-credits { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 8px; font-size: 0.75rem; line-height: 2; }
.map-credits a { text-decoration-color: var(--border-strong); }

.hash { position: relative; padding: 10px 12px; border-radius: 14px; background: var(--background); }
.hash .copy-button { position: absolute; top: -4px; right: -4px; background: none; color: var(--text-secondary); }
.hash .copy-button .icon { width: 18px; height: 18px; }

.hash code {
  display: block;
  margin-top: 4px;
  font: inherit;
  font-size: clamp(0.75rem, 3.3vw, 0.8125rem);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  line-height: 1.7;
}

/* Inline blocks, since a selection of grid items is copied with line breaks. */
.hash code span { display: inline-block; min-width: max(25%, 5.6em); }

.integrity .facts { margin-top: -6px; }
.integrity-actions { display: grid; gap: 8px; }
.file-check { display: grid; }
.file-check .notice { margin-top: 8px; }

.button.plain { margin-block: -4px -8px; border: 0; color: var(--text-secondary); font-size: 0.875rem; }
