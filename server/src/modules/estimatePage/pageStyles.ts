/** The page's style sheet, in the app's colors. It is inlined, so the page needs one request. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #f8fafc; --surface: #ffffff; --border: #e2e8f0; --outline: #8493a8;
  --heading: #0f172a; --body: #334155; --muted: #5b6b82;
  --accent: #c2410c; --on-accent: #ffffff;
  --success: #047857; --success-tint: #e7f6f0;
  --warning: #b45309; --warning-tint: #fff7e8;
  --danger: #b91c1c;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a; --surface: #1e293b; --border: #334155; --outline: #6b7c95;
    --heading: #f1f5f9; --body: #cbd5e1; --muted: #a3b1c6;
    --accent: #f97316; --on-accent: #0f172a;
    --success: #34d399; --success-tint: #14333b;
    --warning: #fbbf24; --warning-tint: #322f29;
    --danger: #f87171;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--body); border-top: 6px solid #f97316;
  font: 1rem/1.5 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
}
main { display: grid; gap: 16px; max-width: 600px; margin: 0 auto; padding: 24px 16px 40px; }
h1 { color: var(--heading); font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
h2 { color: var(--heading); font-size: 1.0625rem; font-weight: 600; }
dt, .muted { color: var(--muted); font-size: 0.875rem; }
.eyebrow { color: var(--accent); font-size: 0.875rem; font-weight: 600; }
.card {
  display: grid; gap: 12px; padding: 20px;
  background: var(--surface); border: 1px solid var(--border); border-radius: 16px;
}
.notice { gap: 4px; }
.success { background: var(--success-tint); border-color: var(--success); }
.success h2 { color: var(--success); }
.warning { background: var(--warning-tint); border-color: var(--warning); }
.warning h2 { color: var(--warning); }
blockquote { margin-top: 8px; padding-left: 12px; border-left: 3px solid var(--outline); }
blockquote, .multiline { white-space: pre-line; }
.headline {
  color: var(--heading); font-size: 2.25rem; font-weight: 700; line-height: 1.15;
  letter-spacing: -0.03em;
}
.facts {
  display: grid; grid-template-columns: 1fr 1fr; gap: 12px 16px;
  padding-top: 16px; border-top: 1px solid var(--border);
}
.facts dd { color: var(--heading); font-weight: 600; }
table { width: 100%; border-collapse: collapse; }
th { font-weight: 400; text-align: left; }
td {
  padding-left: 16px; text-align: right; vertical-align: top; white-space: nowrap;
  font-variant-numeric: tabular-nums;
}
tbody tr { color: var(--heading); border-bottom: 1px solid var(--border); }
tbody th, tbody td { padding-block: 12px; font-weight: 500; }
tbody tr:first-child > * { padding-top: 0; }
tbody .muted { display: block; font-weight: 400; }
tfoot th, tfoot td { padding-top: 6px; }
tfoot tr:first-child > * { padding-top: 14px; }
.total > * { padding-top: 10px; color: var(--heading); font-size: 1.1875rem; font-weight: 700; }
textarea {
  display: block; width: 100%; margin-top: 6px; padding: 12px; resize: vertical; font: inherit;
  color: var(--heading); background: var(--background);
  border: 1px solid var(--outline); border-radius: 12px;
}
textarea::placeholder { color: var(--muted); }
label { font-size: 0.875rem; font-weight: 600; }
.error { margin-top: 6px; color: var(--danger); font-size: 0.875rem; }
button {
  min-height: 52px; padding: 8px 16px; font: inherit; font-weight: 600; cursor: pointer;
  color: var(--heading); background: none; border: 1px solid var(--outline); border-radius: 12px;
}
button.primary { color: var(--on-accent); background: var(--accent); border-color: var(--accent); }
button:active, a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
footer { padding-top: 8px; text-align: center; }
footer a {
  display: inline-block; padding: 12px; color: var(--accent); font-weight: 600;
  text-decoration: none;
}
@media print { form.card { display: none; } }
`;
