.comments { gap: 16px; scroll-margin-top: 16px; }
.comments h2 { display: flex; align-items: center; gap: 8px; font-size: 1.0625rem; }
.comment-count { padding-inline: 8px; background: var(--surface-muted); letter-spacing: 0; }

.comment-list { display: grid; gap: 16px; margin-top: 16px; padding: 0; list-style: none; }
.comment { display: flex; gap: 12px; }
.comment .disc { --disc-size: 2.5rem; font-size: 0.875rem; }
.comment-header { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 8px; }
.comment-author { font-weight: 600; }

/* `plaintext` gives each line its own direction. */
.comment-body { width: fit-content; margin-top: 2px; unicode-bidi: plaintext; white-space: pre-wrap; }
.comment-body .time-code { margin-right: 3px; vertical-align: 1px; }

.time-code {
  position: relative;
  display: inline-block;
  padding: 1px 7px;
  border-radius: 8px;
  background: var(--info-tint);
  color: var(--info);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  line-height: 1.54;
  text-decoration: none;
  white-space: nowrap;
}

.time-code::before {
  content: '';
  display: inline-block;
  width: 0.6em;
  height: 0.72em;
  margin-right: 5px;
  background: currentColor;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}

/* Extends the touch target to 48 px. */
a.time-code::after { content: ''; position: absolute; inset: -13px -4px; }
a.time-code:hover, a.time-code:active { background: var(--info); color: var(--surface); }

.comments-empty { display: grid; justify-items: center; gap: 4px; padding-block: 16px 8px; text-align: center; }
.comments-empty p { text-wrap: balance; }
.comments-empty .disc { --disc-size: 72px; margin-bottom: 8px; }
.comments-empty strong { font-size: 1.0625rem; font-weight: 600; }

.comment-form { display: grid; gap: 12px; padding-top: 16px; border-top: 1px solid var(--border); text-align: start; }
.field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 6px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field-header { display: flex; align-items: baseline; justify-content: space-between; }
.field-error { color: var(--danger); font-size: 0.875rem; }
.field-error:empty, #comment-failure:empty { display: none; }
.character-count { font-variant-numeric: tabular-nums; }
.character-count.is-exceeded { color: var(--danger); font-weight: 600; }

.input {
  width: 100%;
  min-height: 48px;
  padding: 12px 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--surface);
}

textarea.input { min-height: 96px; max-height: 50vh; field-sizing: content; resize: none; }
.input::placeholder { color: var(--text-secondary); opacity: 1; }
.input:focus-visible { outline-offset: -1px; }
.input[aria-invalid='true'] { outline: 2px solid var(--danger); outline-offset: -1px; }

.form-actions { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.form-actions .button { position: relative; flex: 1 0 auto; }
.form-actions .spinner { position: absolute; display: none; width: 22px; height: 22px; color: var(--border-strong); }
.form-actions [aria-disabled='true'].button { color: transparent; cursor: progress; }
.form-actions [aria-disabled='true'] .spinner { display: block; }

.video-time-option { flex: 99 1 auto; gap: 8px; min-height: 48px; font-size: 0.875rem; cursor: pointer; }
.video-time-option input { width: 20px; height: 20px; margin-inline: 2px; accent-color: var(--text); }

@media screen and (min-width: 700px) {
  .comments { padding: 24px; }
  .comments h2 { font-size: 1.375rem; font-weight: 700; letter-spacing: -0.025em; }
  .comments input.input { max-width: 318px; }
  .comments .form-actions .button { flex-grow: 0; margin-inline-start: auto; }
}
