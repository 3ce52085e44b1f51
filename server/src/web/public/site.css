/* The values are those of app/src/theme/index.js. */
:root {
  --title: #384684;
  --muted: #535353;
  --link: #0b5cdd;
  --primary: #455cb0;
  --accent: #ffbc1b;
  --outline: #aac3e6;
  --tint: #e2eaf7;
  --brand: linear-gradient(90deg, #455cb0, #0f6c95);
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: #f2f5fc;
  color: #272727;
  font:
    1rem/1.5 -apple-system,
    Roboto,
    "Segoe UI",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  color: var(--title);
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  color: var(--title);
  font-size: 1rem;
}
a {
  color: var(--link);
}
:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

/* Layout */
.container {
  width: 100%;
  max-width: 960px;
  margin-inline: auto;
  padding: 14px;
}
.narrow {
  max-width: 600px;
}
main {
  flex: 1;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.row {
  display: flex;
  align-items: center;
  gap: 14px;
}
.spread {
  justify-content: space-between;
}
.fill {
  flex: 1;
  min-width: 0;
}
.centered {
  align-items: center;
  text-align: center;
  text-wrap: balance;
}
.padded {
  padding: 14px;
}
.columns,
.profile {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  align-items: start;
  gap: 14px;
}
.profile {
  align-items: center;
}
.masthead {
  background: var(--brand);
  color: #fff;
}
.masthead .container {
  min-height: 72px;
}
.masthead :focus-visible {
  outline-color: var(--accent);
}
.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}
footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
footer a {
  padding: 12px 10px;
  color: var(--muted);
  font-size: 0.875rem;
}
footer [aria-current="true"] {
  color: var(--title);
  font-weight: 700;
  text-decoration: none;
}

/* Text */
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.money {
  color: var(--link);
  font-weight: 700;
  white-space: nowrap;
}
.star {
  color: #e27100;
}
.user-text {
  white-space: pre-wrap;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pill,
.banner {
  background: var(--tint);
  color: var(--title);
}
.pill {
  display: inline-block;
  flex: none;
  padding: 2px 10px;
  border-radius: 20px;
  font-size: 0.75rem;
  font-weight: 700;
}
.banner {
  padding: 14px;
  border-radius: 12px;
}
.success {
  background: #ddfbdf;
  color: #176420;
}
.warning {
  background: #fff2c5;
  color: #983a08;
}
.danger {
  background: #ffdddd;
  color: #b10303;
}

/* Cards */
.card {
  overflow: hidden;
  border-radius: 14px;
  background: #fff;
  box-shadow: 0 2px 6px rgb(36 42 71 / 8%);
}
.strip {
  padding: 10px 14px;
  background: var(--brand);
  color: #fff;
  font-size: 0.8125rem;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.list {
  padding: 0;
  list-style: none;
}
.list > * {
  padding: 12px 14px;
}
.list > * + * {
  border-top: 1px solid #e6e6e6;
}
.list-card {
  padding: 14px 14px 14px 19px;
  background: linear-gradient(#7284fd, #93d9f4) left / 5px 100% no-repeat #fff;
  color: inherit;
  text-decoration: none;
}
.empty {
  padding: 48px 20px;
  text-align: center;
  text-wrap: balance;
}

/* Images */
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 76px;
  height: 76px;
  border-radius: 50%;
  background: var(--brand);
  color: #fff;
  font-size: 1.75rem;
  font-weight: 700;
  object-fit: cover;
}
.square {
  border-radius: 10px;
}
.photo-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
}
.photo-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.photo-list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 2px;
}
.photo-list img {
  display: block;
  width: 100%;
}

/* Controls */
.actions,
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
.actions > * {
  flex: 1 1 auto;
}
.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 18px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:is(:hover, :active),
.list-card:is(:hover, :active),
.tabs a:is(:hover, :active) {
  filter: brightness(0.96);
}
.outline {
  border: 1.5px solid var(--outline);
  background: #fff;
  color: var(--title);
}
.destructive {
  background: linear-gradient(90deg, #b10303, #d70000);
}
.glass {
  min-height: 44px;
  border-radius: 22px;
  background: rgb(255 255 255 / 12%);
  font-size: 0.875rem;
}
.tabs a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 22px;
  background: #fff;
  color: var(--title);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}
.tabs [aria-current="true"] {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.count {
  padding: 0 7px;
  border-radius: 10px;
  background: var(--tint);
  color: #242a47;
  font-size: 0.75rem;
}
[aria-current="true"] .count {
  background: var(--accent);
}
label {
  display: grid;
  gap: 6px;
  color: var(--title);
  font-size: 0.875rem;
  font-weight: 700;
}
input,
select {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid #6b6b6b;
  border-radius: 12px;
  background: #fff;
  color: #272727;
  font-family: inherit;
  font-size: 1rem;
}

/* Poster */
.poster {
  padding: 40px 20px;
  border: 6px solid var(--primary);
  color: var(--title);
}
.poster h1 {
  font-size: 2rem;
}
.poster h2 {
  font-size: 1.25rem;
  font-weight: 400;
}
.qr-code {
  width: min(100%, 420px);
  aspect-ratio: 1;
}

@media (max-width: 540px) {
  .tabs a {
    flex: 1 1 40%;
    justify-content: center;
  }
}

@media print {
  body {
    min-height: 0;
    background: none;
  }
  .masthead,
  footer,
  .button {
    display: none;
  }
  .poster {
    box-shadow: none;
  }
}
