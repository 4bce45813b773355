export const PUBLIC_PAGE_STYLES = `
:root { color-scheme: light dark; --page: #F0F2F5; --card: #FFFFFF; --text: #111B21; --secondary: #54656F;
  --separator: #E1E6EA; --primary: #007A64; --on-primary: #FFFFFF; --tint: #DDF4EE; --on-tint: #00604F; }
@media (prefers-color-scheme: dark) {
  :root { --page: #111B21; --card: #1E2C33; --text: #E9EDEF; --secondary: #A0AEB6;
    --separator: #2F3E47; --primary: #21C7A0; --on-primary: #06231D; --tint: #12403A; --on-tint: #6FE3C6; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 15px/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
main { display: grid; gap: 12px; max-width: 680px; margin: 0 auto; padding: 24px 16px 32px; }
header { display: flex; align-items: center; gap: 12px; padding: 0 4px 4px; font-size: 18px; font-weight: 700; }
header img { max-width: 120px; max-height: 48px; border-radius: 12px; }
section { display: grid; gap: 12px; padding: 16px; border-radius: 20px; background: var(--card); }
h1 { font-size: 18px; }
h2, dt, .secondary { color: var(--secondary); font-size: 13px; font-weight: 400; }
.amount { font-size: 34px; font-weight: 800; line-height: 40px; }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.figure { flex: none; font-variant-numeric: tabular-nums; }
.line { padding-bottom: 12px; border-bottom: 1px solid var(--separator); }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 16px; }
.multiline { white-space: pre-line; }
.badge { flex: none; padding: 4px 10px; border-radius: 999px; font-size: 12px; font-weight: 700; }
.notice { padding: 12px 16px; border-radius: 16px; font-weight: 600; }
form { display: grid; gap: 8px; }
.button { display: grid; place-items: center; min-height: 52px; border: 0; border-radius: 20px; cursor: pointer;
  background: var(--primary); color: var(--on-primary); font: inherit; font-size: 16px; font-weight: 700; text-decoration: none; }
.button:active { opacity: 0.8; }
.badge, .notice, a.button { background: var(--tint); color: var(--on-tint); }
.adverse { background: #FDE7E7; color: #B3261E; }
footer { padding: 4px; text-align: center; }
`;
