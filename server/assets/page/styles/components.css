.icon { flex: none; width: 1.25em; height: 1.25em; }
.icon svg { display: block; }
.ionicon { fill: currentColor; stroke: currentColor; }
.ionicon-fill-none { fill: none; }
.ionicon-stroke-width { stroke-width: 32px; }

.neutral { --tone: var(--text); --tone-tint: var(--background); }
.success { --tone: var(--success); --tone-tint: var(--success-tint); }
.warning { --tone: var(--warning); --tone-tint: var(--warning-tint); }
.danger { --tone: var(--danger); --tone-tint: var(--danger-tint); }

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.row { display: flex; align-items: center; gap: 12px; }
.row-text { flex: 1; min-width: 0; }
.icon-label { display: flex; align-items: center; gap: 6px; }

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--disc-size, 3rem);
  height: var(--disc-size, 3rem);
  border-radius: 50%;
  background: var(--tone-tint, var(--surface-muted));
  color: var(--tone, var(--text));
  font-weight: 600;
  white-space: nowrap;
}

.disc .icon { width: 46%; height: 46%; }

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px 3px 7px;
  border-radius: 1rem;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}

.badge .icon { width: 1.1em; height: 1.1em; }

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--surface);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  transition: background-color 160ms, transform 90ms;
}

.button.primary { border-color: transparent; background: var(--text); color: var(--surface); }
.button:active, .copy-button:active { transform: scale(0.98); opacity: 0.85; }

@media (hover: hover) {
  .button:hover, .copy-button:hover { background: var(--surface-muted); }
  .button.primary:hover { background: var(--text-hover); }
}

.copy-idle, .is-copied .copy-done { display: contents; }
.copy-done, .is-copied .copy-idle { display: none; }
.copy-done { color: var(--success); }

.facts { margin-block: -10px -8px; font-size: 0.875rem; }
.facts > div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 8px; padding-block: 10px; }
.facts > div + div { border-top: 1px solid var(--border); }
.facts dt { color: var(--text-secondary); }
.facts dd { margin-inline-start: auto; font-weight: 600; }

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border-radius: 18px;
  background: var(--tone-tint);
  font-size: 0.875rem;
  line-height: 1.43;
  text-wrap: pretty;
}

.notice > .icon, .notice > .spinner { width: 22px; height: 22px; color: var(--tone); }
.notice > .spinner { color: var(--info); }
.notice strong { display: block; color: var(--tone); font-weight: 600; }

.spinner {
  flex: none;
  border: 3px solid var(--border);
  border-top-color: currentColor;
  border-radius: 50%;
  animation: rotate 1s linear infinite;
}

@keyframes rotate {
  to { transform: rotate(1turn); }
}
