:root {
  --page-width: 720px;
}

.hero {
  gap: 8px;
  padding: 36px clamp(16px, 5vw, 36px);
  border-radius: var(--card-radius);
  background: var(--brand-gradient);
  color: var(--on-media);
}

.hero h1 {
  font-size: 2.125rem;
}

.document {
  display: grid;
  gap: 12px;
  padding: clamp(16px, 5vw, 36px);
  line-height: 1.6;
}

.document h2 {
  margin-top: 16px;
}

.document ul {
  padding-left: 24px;
}

.document dl {
  margin-bottom: 12px;
}

.document dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  font-weight: 600;
}

.document dt:first-child {
  margin-top: 0;
}

.document dd {
  color: var(--secondary-text);
}

.document .retention {
  width: fit-content;
  margin-top: 8px;
  padding: 4px 10px;
  border-radius: var(--field-radius);
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 600;
}

.illustrations {
  display: flex;
  padding-block: 8px 20px;
}

.illustrations img {
  box-sizing: content-box;
  width: 96px;
  height: 96px;
  margin-inline: -6px;
  padding: 6px 6px 18px;
  border-radius: var(--field-radius);
  background: var(--on-media);
  box-shadow: var(--floating-shadow);
  rotate: 7deg;
}

.illustrations img:first-child {
  rotate: -8deg;
}

.invite-code {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: var(--card-radius);
  font-size: 0.8125rem;
  text-align: center;
}

.invite-code strong {
  font: 700 clamp(1.5rem, 8vw, 2.125rem) var(--heading-font);
  letter-spacing: 0.1em;
  user-select: all;
}

.centered {
  text-align: center;
}

.steps {
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}

.steps h2 {
  font-size: 1.0625rem;
}

.steps ol {
  display: grid;
  gap: 4px;
  padding-left: 24px;
}

.steps ::marker {
  color: var(--primary);
  font-weight: 600;
}

.site-footer {
  padding: 0 16px 36px;
  text-align: center;
}
