/* Components that the console and the public pages share. */
.container {
  width: 100%;
  max-width: var(--page-width);
  margin-inline: auto;
  padding-inline: 16px;
}

main.container {
  flex: 1;
  padding-block: 24px 36px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.site-header {
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
}

.site-header .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding-block: 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  color: var(--text);
  font: 700 1.25rem var(--heading-font);
  text-decoration: none;
}

.brand img {
  width: 36px;
  height: 36px;
}

.header-action {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-left: auto;
}

.card {
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.panel {
  width: 100%;
  max-width: 420px;
  margin: auto;
  padding: 24px;
  border-radius: var(--panel-radius);
}

.secondary {
  color: var(--secondary-text);
}

.caption {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: var(--button-radius);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  filter: brightness(0.85);
}

.button-danger {
  background: var(--danger);
}

.button-outlined {
  border-color: var(--field-border);
  background: var(--surface);
  color: var(--primary);
}

.button-text {
  min-height: var(--touch-target);
  padding-inline: 12px;
  background: none;
  color: var(--primary);
  font-size: inherit;
}

.button-outlined:hover,
.button-text:hover {
  background: var(--primary-tint);
}

.link-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
  text-wrap: balance;
}

.message h1 {
  font-size: 1.25rem;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  border-radius: var(--full-radius);
}

.message-icon .icon {
  width: 34px;
  height: 34px;
}

.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.tone-neutral {
  background: var(--background);
  color: var(--secondary-text);
}
