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
main { max-width: 56rem; margin: 0 auto; padding: 1.5rem 1rem 2rem; }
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

ul { margin: 0; padding: 0; border: 1px solid var(--line); border-radius: .75rem; background: var(--surface); }
li { display: grid; grid-template-columns: 1fr auto; gap: 0 1rem; padding: .75rem 1rem;
  color: var(--muted); font-size: .875rem; overflow-wrap: anywhere; }
li + li { border-top: 1px solid var(--line); }
.species { color: var(--ink); font-size: 1rem; font-weight: 600; }
.species span { color: var(--accent-ink); white-space: nowrap; }
.place, .by { grid-column: 1 / -1; }
.empty { padding: 3rem 1rem; text-align: center; }
.note { font-size: .875rem; }
@media (min-width: 44rem) {
  li { grid-template-columns: 6fr 3fr 4fr 5fr; align-items: baseline; }
  .place, .by { grid-column: auto; }
}
`;
