/** The colors and sizes follow the app's theme. */
export const PAGE_STYLES = `
:root {
  --canvas: #FCFAF8; --surface: #FFFFFF; --muted: #F4F1EE; --line: #C5BFB9;
  --ink: #191715; --secondary: #605B56; --accent: #2447C9; --on-accent: #FFFFFF;
  --danger: #BE2A20; --warning: #7A4A00; --warning-tint: #FCEFD8;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0D0C0B; --surface: #1A1816; --muted: #272421; --line: #57514B;
    --ink: #F6F4F2; --secondary: #ADA69F; --accent: #97ACFF; --on-accent: #0B1236;
    --danger: #FF8A80; --warning: #F5C36B; --warning-tint: #33260E;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; max-width: 460px; min-height: 100dvh;
  margin: auto; padding: 24px 24px 8px; overflow-wrap: anywhere;
  background: var(--canvas); color: var(--secondary);
  font: 1rem/1.5 Inter, -apple-system, BlinkMacSystemFont, Roboto, 'Segoe UI', Arial, sans-serif;
}
header { display: flex; align-items: center; gap: 10px; font-size: 1.125rem; font-weight: 800; }
header svg { width: 36px; height: 36px; }
main { display: grid; flex: 1; align-content: start; gap: 12px; padding: 36px 0 24px; }
footer { display: flex; justify-content: center; font-size: .8125rem; }
footer a { padding: 13px 12px; color: inherit; }
header, h1, h2, strong, label, input, .boxes { color: var(--ink); }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.2; letter-spacing: -.02em; }
h2 { margin-top: 12px; font-size: 1.125rem; }
strong, label { font-weight: 600; }
a { color: var(--accent); }
ul { display: grid; gap: 6px; padding-left: 20px; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

main > form { display: grid; gap: 8px; margin-top: 12px; }
label, #error, .footnote, .notice { font-size: .875rem; }
#error { margin-bottom: 4px; color: var(--danger); }
.footnote { text-align: center; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--warning-tint); color: var(--warning); }
input, .boxes span { border: 1.5px solid var(--line); border-radius: 12px; background: var(--muted); }
input { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }
input:focus, input:focus + .boxes .current {
  border-color: var(--accent); outline: 1px solid var(--accent); outline-offset: 0;
  background: var(--surface);
}
input[aria-invalid=true], input[aria-invalid=true] + .boxes span:not(.current) {
  border-color: var(--danger); outline-color: var(--danger);
}
button {
  min-height: 52px; border: 0; border-radius: 12px; cursor: pointer;
  background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 700;
}
button:active { transform: scale(.97); }
button.danger { background: var(--danger); }
[aria-busy=true] button { opacity: .4; }

.code { position: relative; }
.code input { position: absolute; inset: 0; height: 100%; }
.code input, .code input:focus {
  border: 0; outline: 0; background: none; color: transparent; caret-color: transparent;
}
.code input::selection { background: transparent; }
.boxes { position: relative; display: flex; gap: 8px; background: var(--canvas); pointer-events: none; }
.boxes span { display: grid; flex: 1; place-items: center; height: 60px; font-size: 1.625rem; font-weight: 700; }
.links { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 16px; }
.links a, .links button {
  min-height: 44px; padding: 0; background: none; color: var(--accent); text-decoration: none;
  font-size: .9375rem; font-weight: 600; font-variant-numeric: tabular-nums; line-height: 44px;
}
.links button:disabled { color: var(--secondary); font-weight: 400; cursor: default; }
`;
