export const SITE_STYLES = `
body { display: flex; flex-direction: column; min-height: 100vh; }
.wide { width: 100%; max-width: 1080px; margin: 0 auto; padding-inline: clamp(16px, 4vw, 32px); }
.banner { padding: 10px 16px; text-align: center; font-size: 14px; font-weight: 600; color: #8A5300; background: #FFF1D6; }
header.wide { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 24px; padding-block: 12px; }
header a { display: flex; align-items: center; min-height: 44px; color: inherit; text-decoration: none; }
.brand { gap: 12px; font-size: 20px; font-weight: 800; letter-spacing: -0.02em; }
.brand img, .monogram { flex: none; width: 40px; height: 40px; border-radius: 12px; object-fit: cover; }
.monogram { display: grid; place-items: center; color: #FFFFFF; background: var(--accent); }
nav { display: flex; flex-wrap: wrap; gap: 4px; }
nav a { padding: 0 16px; border-radius: 999px; font-size: 15px; font-weight: 600; }
nav a:hover, nav a[aria-current] { color: var(--link); background: var(--surface); }
.hero { padding-block: clamp(40px, 9vw, 96px); color: #FFFFFF; background: var(--accent); }
.hero h1 { max-width: 18em; font-size: clamp(34px, 7vw, 60px); }
.hero p { max-width: 36em; margin-top: 16px; font-size: clamp(18px, 2.4vw, 22px); }
main { flex: 1; }
.blocks { display: grid; gap: 20px; padding-block: clamp(24px, 5vw, 56px); }
.blocks > h2:not(:first-child), .blocks > .form { margin-top: clamp(12px, 3vw, 32px); }
.blocks > p, .blocks > .form { max-width: 720px; }
.blocks > img { width: 100%; height: auto; max-height: 520px; object-fit: cover; border-radius: 24px; }
.products { display: grid; grid-template-columns: repeat(auto-fill, minmax(clamp(140px, 22vw, 220px), 1fr)); gap: 16px; padding: 0; list-style: none; }
.products li { display: flex; flex-direction: column; overflow: hidden; border-radius: 20px; background: var(--surface); }
.products img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; }
.products div { display: grid; flex: 1; align-content: space-between; gap: 8px; padding: 16px; line-height: 1.3; }
.products span { color: var(--link); font-weight: 700; }
footer { padding-block: 40px 24px; border-top: 1px solid var(--separator); font-size: 15px; }
footer h2 { margin-bottom: 16px; font-size: 20px; }
.locations { display: grid; grid-template-columns: repeat(auto-fill, minmax(220px, 1fr)); gap: 20px; margin-bottom: 32px; }
address { font-style: normal; }`;
