:root {
  --page-width: 1080px;
}

/* Navigation */
.tabs {
  display: flex;
  gap: 4px;
  margin-left: 24px;
}

.tabs a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: var(--touch-target);
  padding-inline: 16px;
  border-radius: var(--full-radius);
  color: var(--secondary-text);
  text-decoration: none;
  white-space: nowrap;
}

.tabs a:hover {
  background: var(--primary-tint);
}

.tabs a[aria-current='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.detail-heading {
  display: flex;
  align-items: center;
  gap: 12px;
}

.back-link {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: var(--full-radius);
  background: var(--primary);
  color: var(--on-primary);
}

.pagination {
  display: flex;
  justify-content: center;
  gap: 12px;
}

/* Layout */
.columns {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 4fr);
  align-items: start;
  gap: 24px;
}

.padded {
  padding: 16px;
}

.placeholder {
  display: grid;
  align-self: stretch;
  align-content: center;
  padding: 48px 24px;
}

.section-label {
  margin-bottom: 8px;
  color: var(--secondary-text);
  font: inherit;
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

/* Status */
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.badge {
  padding: 4px 10px;
  border-radius: var(--full-radius);
  font-size: 0.75rem;
  font-weight: 600;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--field-radius);
}

.counts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

.counts div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
  padding: 12px clamp(12px, 2vw, 16px);
}

.counts dt {
  font-size: 0.8125rem;
  font-weight: 600;
}

.counts dd {
  font: 700 1.625rem var(--heading-font);
}

/* Rows */
.rows > * + * {
  border-top: 1px solid var(--divider);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 60px;
  padding: 12px 16px;
}

a.row {
  color: inherit;
  font-weight: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

a.row:hover {
  background: var(--background);
}

.row > .icon {
  color: var(--secondary-text);
}

.row-content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  min-width: 0;
}

.row-text {
  display: grid;
  flex: 1 1 190px;
  min-width: 0;
}

.timestamp {
  white-space: nowrap;
}

.excerpt {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: var(--field-radius);
  object-fit: cover;
}

.facts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  min-height: var(--touch-target);
  padding-inline: 16px;
}

.facts dt {
  flex: none;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.facts dd {
  text-align: right;
}

.facts a {
  display: block;
  min-width: var(--touch-target);
  padding-block: 11px;
}

.facts > .fact-text {
  display: grid;
  padding-block: 12px;
}

.fact-text dd {
  text-align: left;
  white-space: pre-wrap;
}

/* Reported media */
.media img,
.media video {
  display: block;
  width: 100%;
  max-height: 80dvh;
  background: var(--media-background);
  object-fit: contain;
}

.media figcaption {
  display: grid;
  padding: 12px 16px;
}

/* Forms */
.field {
  display: grid;
  gap: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.field input,
.field textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--field-border);
  border-radius: var(--field-radius);
  outline-offset: -1px;
  background: var(--surface);
  color: inherit;
  font-family: inherit;
  font-size: 1rem;
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field .code-input {
  font: 700 1.625rem var(--heading-font);
  letter-spacing: 0.3em;
  text-align: center;
}

.field-error {
  margin-top: -8px;
  color: var(--danger);
  font-size: 0.8125rem;
}

.button-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.search-row {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 12px;
}

.dialog {
  width: min(360px, 100% - 48px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: var(--panel-radius);
  background: var(--surface);
  color: inherit;
}

.dialog::backdrop {
  background: var(--scrim);
}

/* A popover's backdrop lets clicks through, which could press Dismiss behind the dialog. */
body:has(.dialog:popover-open) {
  pointer-events: none;
}

.dialog:popover-open {
  pointer-events: auto;
}

@media (max-width: 760px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }

  .tabs {
    order: 1;
    width: 100%;
    margin-left: 0;
  }

  .moderator-name {
    display: none;
  }
}

@media (max-width: 360px) {
  .console-name {
    display: none;
  }

  .tile {
    width: 40px;
    height: 40px;
  }
}
