/** The student page's whole style sheet, in the app's colours. */
export const STYLE = `
:root { color-scheme: light dark; --page: #f9fafb; --surface: #fff; --sunken: #f3f4f6; --line: #e5e7eb;
  --ink: #111827; --muted: #5b6370; --accent: #008284; --accent-ink: #006f71; }
@media (prefers-color-scheme: dark) {
  :root { --page: #030712; --surface: #111827; --sunken: #1f2937; --line: #273140;
    --ink: #f3f4f6; --muted: #a3aab6; --accent-ink: #4fd1d3; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif; }
main { max-width: 64rem; margin: 0 auto; padding: 1.5rem 1rem 2rem; }
h1 { margin: 0; font-size: 1.75rem; line-height: 1.2; }
p { margin: .5rem 0 0; color: var(--muted); }
:focus-visible { outline: 2px solid var(--ink); outline-offset: 2px; }

.totals { display: flex; flex-wrap: wrap; gap: .5rem 2rem; margin: 1.25rem 0; }
.totals div { display: flex; flex-direction: column-reverse; }
.totals dt { color: var(--muted); font-size: .875rem; }
.totals dd { margin: 0; color: var(--accent-ink); font-size: 2rem; font-weight: 600; line-height: 1.1; }

nav { display: flex; flex-wrap: wrap; gap: .5rem; margin: 1rem 0; }
nav a { display: inline-flex; align-items: center; min-height: 44px; padding: 0 1rem; border-radius: 22px;
  border: 1px solid var(--line); background: var(--surface); color: inherit; font-size: .875rem;
  font-weight: 500; text-decoration: none; }
nav a:hover { background: var(--sunken); }
nav a[aria-current] { border-color: var(--accent); background: var(--accent); color: #fff; }

.columns { display: flex; flex-direction: column; gap: 1rem; }
ul, .months { border: 1px solid var(--line); border-radius: .75rem; background: var(--surface); }

.months { padding: .75rem 1rem; font-size: .875rem; }
h2 { margin: 0; font-size: 1rem; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: .125rem 0; font-weight: 400; text-align: right; }
th:first-child { padding-right: .75rem; text-align: left; white-space: nowrap; }
thead th { color: var(--muted); }
tr > :nth-child(2) { width: 100%; padding-right: .75rem; }
td div { display: grid; grid-template-columns: 1fr 3.25rem; align-items: center; }
td svg { width: 100%; height: .75rem; fill: var(--accent); }

ul { flex: 1; min-width: 0; margin: 0; padding: 0; }
li { position: relative; display: flex; flex-wrap: wrap; align-content: center; gap: 0 .75rem;
  min-height: 78px; padding: .75rem 1rem .75rem calc(72px + 1.5rem); color: var(--muted);
  font-size: .875rem; overflow-wrap: anywhere; }
li + li { border-top: 1px solid var(--line); }
.picture { position: absolute; top: .75rem; left: .75rem; width: 72px; height: 54px; border-radius: .5rem;
  background: var(--sunken); object-fit: cover; }
img.picture { background: #fff; }
.species { width: 100%; color: var(--ink); font-size: 1rem; font-weight: 600; }
.species span { color: var(--accent-ink); white-space: nowrap; }
.by { width: 100%; }
.empty { flex: 1; padding: 3rem 1rem; text-align: center; }
.note { font-size: .875rem; overflow-wrap: anywhere; }
@media (min-width: 52rem) {
  .columns { flex-direction: row-reverse; align-items: flex-start; }
  .months { width: 23rem; }
  .by { width: auto; margin-left: auto; }
}
`;
