:root {
  color-scheme: light dark;
  --paper: light-dark(#faf6ee, #141813);
  --card: light-dark(#fff, #1e241d);
  --ink: light-dark(#1f2a22, #f1eee4);
  --quiet: light-dark(#5d675e, #a9b2a6);
  --line: light-dark(#e6dfd0, #343c32);
  --leaf: light-dark(#1f5138, #8fc9a4);
  --terracotta: light-dark(#b04a26, #f0a07f);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1120px;
  margin: auto;
  padding: 32px 20px;
  background: var(--paper);
  color: var(--ink);
  font:
    15px/1.5 system-ui,
    sans-serif;
  accent-color: var(--leaf);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 24px;
}
main {
  display: grid;
  gap: 0 20px;
  align-items: start;
  @media (width > 760px) {
    grid-template-columns: 340px minmax(0, 1fr);
  }
}
section {
  display: grid;
  gap: 12px;
  margin-bottom: 20px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
h1 {
  color: var(--leaf);
  font-size: 26px;
}
h2,
h3 {
  font-size: 16px;
}
p,
small {
  color: var(--quiet);
}
ul,
ol {
  padding: 0;
  list-style: none;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  border: 0;
  &:disabled {
    opacity: 0.5;
  }
}
a,
button,
select,
input[type="number"],
#channel label {
  padding: 10px 16px;
  border: 1px solid var(--line);
  border-radius: 22px;
  background: var(--paper);
  color: inherit;
  font: inherit;
  cursor: pointer;
  &:hover,
  &:has(input:checked) {
    border-color: var(--leaf);
  }
}
a {
  background: var(--leaf);
  color: var(--paper);
  text-decoration: none;
}
#now {
  font-size: 20px;
  font-weight: 600;
}
#problem {
  margin-bottom: 20px;
  color: var(--terracotta);
  font-weight: 600;
}
:is(#gateway, #claim, #verdict) label {
  gap: 12px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  & select,
  & input[type="number"] {
    box-sizing: border-box;
    width: 210px;
  }
  & input[type="checkbox"] {
    width: 24px;
    height: 24px;
  }
}
#messages li {
  padding: 16px 0;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;
  & pre {
    font: inherit;
    white-space: pre-wrap;
  }
}
#messages:not(:empty) + #no-messages {
  display: none;
}
