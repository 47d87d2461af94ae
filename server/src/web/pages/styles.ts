import { palettes, typeScale, wideFrom } from "@amrai/core/look";
import type { Colors } from "@amrai/core/look";
import { Markup } from "../html";

const weights = { regular: 400, medium: 500, bold: 600 };
const fontParts = {
  latin: "U+0-FF,U+2000-206F",
  "latin-ext": "U+100-2BA,U+20B9",
  devanagari: "U+900-97F",
};

/**
 * The public pages' styles, with the fonts and pictures among the app's `files`. Their measures are
 * those of the app's screens, and a browser test fails if the two drift apart.
 */
// Not translated: this is CSS.
export function pageStyles(files: string[]) {
  const address = (name: string) => `url("/${files.find((file) => file.includes(name)) ?? ""}")`;
  const faces = Object.values(weights).flatMap((weight) =>
    Object.entries(fontParts).map(
      ([part, range]) =>
        `@font-face { font-family: Poppins; font-weight: ${weight}; font-display: swap; unicode-range: ${range}; src: ${address(`poppins-${part}-${weight}-`)} }`,
    ),
  );
  const type = Object.entries(typeScale).flatMap(([name, style]) => {
    const { weight, fontSize, lineHeight, letterSpacing } = { letterSpacing: 0, ...style };
    return [
      `#page .${name} { font-weight: ${weights[weight]}; font-size: ${fontSize}px; line-height: ${lineHeight}px; letter-spacing: ${letterSpacing}px }`,
      // Vowel marks stand above and below the line, and spacing would break the stroke that joins a word.
      `#page .${name}:where(:lang(hi)) { line-height: max(${lineHeight}px, 1.7em); letter-spacing: 0 }`,
    ];
  });
  const theme = (colors: Colors, picture: string) => {
    const tokens = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
    return `#page { ${tokens.join(" ")} --picture: ${address(picture)} }`;
  };
  const dark = `@media (prefers-color-scheme: dark) { ${theme(palettes.dark, "welcome-night")} }`;
  const rules = [...faces, ...type, theme(palettes.light, "welcome-golden"), dark, layout];
  return new Markup(`<style>${rules.join("\n")}</style>`);
}

// Not translated: this is CSS.
const layout = `
body { margin: 0 }
#page { position: fixed; inset: 0; z-index: 1; display: flex; flex-direction: column; background: var(--background); color: var(--text); font: 15px/23px Poppins, system-ui, sans-serif; overflow-wrap: anywhere }
:where(#page *) { box-sizing: border-box; margin: 0; min-width: 0 }
:where(#page a) { color: inherit; text-decoration: none }
#page main { flex: 1; overflow: auto }
#page img { display: block; width: 100%; object-fit: cover; background: var(--sunken) }
#page section { display: grid; gap: 12px }
#page .regular { font-weight: 400 }
#page .medium { font-weight: 500 }
#page b, #page b.label { font-weight: 600 }
#page .muted { color: var(--muted) }
#page .lines { white-space: pre-line }
#page .row { display: flex; align-items: center; justify-content: space-between; gap: 12px }
#page .column { width: 100%; max-width: 1200px; margin: 0 auto; padding: 0 20px }
#page .readable { max-width: 720px }
#page .box { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface) }
#page .mark { position: absolute; top: 8px; left: 8px; width: 44px; height: 44px; padding: 5px; border: 4px solid transparent; border-radius: 22px; background: var(--surface) padding-box }
#page .titled, #page .farmhouse { position: relative }
#page .titled { padding: 17px 20px 17px 56px }
#page .titled h1, #page .cards p, #page .cards h2 { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
#page .rating { flex: none; display: flex; align-items: center; gap: 4px }
#page .rating::before { content: "★"; width: 14px; color: var(--accent) }
#page .onward, #page summary { padding: 11.5px 0; color: var(--primary); text-decoration: underline; list-style: none; cursor: pointer }

#page .wordmark { display: flex; align-items: center; gap: 6px; font-size: 24px; font-weight: 600; letter-spacing: -.025em; color: var(--primary) }
#page .wordmark svg { width: 1.25em }
#page .site-bar { background: var(--surface); border-bottom: 1px solid var(--border) }
#page .site-bar a { line-height: 64px }
#page footer > div { margin-top: 32px; padding: 32px 0; border-top: 1px solid var(--border); display: grid; grid-template-columns: repeat(auto-fit, minmax(240px, 1fr)); gap: 24px }
#page footer a { display: block; padding: 12px 0; color: var(--muted) }

#page .search { display: grid; gap: 8px; padding-top: 12px; padding-bottom: 8px }
#page .search-bar { display: grid; align-content: center; width: 100%; max-width: 720px; height: 58px; margin: 0 auto; padding-left: 50px; border: 1px solid var(--border); border-radius: 29px; background: var(--surface) }
#page .chips { display: flex; column-gap: 8px; min-height: 44px; overflow-x: auto; scrollbar-width: none }
#page .chips a { flex: none; padding: 4px 0 }
#page .chips span { display: block; padding: 7px 14px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); font-size: 13px; line-height: 20px; font-weight: 500 }
#page .found { margin: 10.5px 0 18.5px }
#page .cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(270px, 1fr)); gap: 28px 20px }
#page .cards a { position: relative }
#page .cards img { aspect-ratio: 4 / 3; margin-bottom: 10px; border-radius: 20px }
#page .price { margin-top: 4px }
#page .pill { position: absolute; top: 14px; left: 12px; padding: 4px 10px; border-radius: 14px; background: var(--primarySoft); color: var(--primary) }

#page .farmhouse article > * + * { margin-top: 24px; padding-top: 24px; border-top: 1px solid var(--border) }
#page .headline { gap: 4px }
#page .facts { display: flex; flex-wrap: wrap; row-gap: 12px; padding: 0 }
#page .facts li { display: flex; min-width: 50%; padding-right: 8px }
#page .facts li::before { content: "•"; flex: none; width: 20px; margin-right: 10px; text-align: center; color: var(--outline) }
#page .button { padding: 14.5px 21px; border-radius: 14px; text-align: center; background: var(--sunken); color: var(--muted) }

#page .legal { display: grid; gap: 24px; padding-top: 8px }
#page .legal section, #page .legal ul, #page .legal ol, #page dl { display: grid; gap: 8px }
#page .legal ul, #page .legal ol { padding-left: 20px }
#page .legal h3, #page ::marker { color: var(--primary) }
#page dl { grid-template-columns: fit-content(50%) 1fr }
#page dd { text-align: right }

#page .home { display: grid; --form: 209px }
#page .with-google { --form: 297px }
#page .hero { display: grid; align-content: space-between; padding: 16px; background: var(--sunken) var(--picture) center / cover }
#page .hero a { padding: 0 16px; border-radius: 22px; background: var(--surface); line-height: 44px }
#page .hero .wordmark { font-size: 20px }
#page .welcome h1 { margin-bottom: 6px }
#page .form { height: var(--form); margin-top: 20px; overflow: auto }
#page .form .chips { flex-wrap: wrap }

@media (max-width: ${wideFrom - 0.1}px) {
  #page .wide-only, #page .site-bar, #page .gallery img + img, #page .hero .search-bar, #page .places .chips { display: none }
  #page .gallery img { aspect-ratio: 1.15; max-height: 460px }
  #page .farmhouse article { position: relative; margin-top: -24px; padding: 24px 20px 0; border-radius: 24px 24px 0 0; background: var(--background) }
  #page aside { position: fixed; inset: auto 0 0; display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; padding: 12px 20px; border-top: 1px solid var(--border); background: var(--surface) }
  #page aside .muted { display: block; font-size: 11.5px; line-height: 17px; font-weight: 500 }
  #page .farmhouse + footer { padding-bottom: 120px }
  #page .hero { height: calc(100dvh - 180px - var(--form)); min-height: 160px }
  #page .welcome { margin-top: -28px; padding: 28px 20px 32px; border-radius: 28px 28px 0 0; background: var(--background) }
  #page .places { padding: 0 20px }
}
@media (min-width: ${wideFrom}px) {
  #page .farmhouse { display: grid; grid-template-columns: 1fr min(42%, 420px); align-items: start; gap: 24px 64px; max-width: 1200px; margin: 0 auto; padding: 8px 20px 0 }
  #page .gallery { grid-column: span 2; display: grid; grid: repeat(2, 176px) / 2fr 1fr 1fr; grid-auto-flow: column; gap: 8px; overflow: hidden; border-radius: 20px }
  #page .gallery img { height: 100% }
  #page .gallery img:first-child { grid-row: span 2 }
  #page aside { display: grid; gap: 16px; padding: 24px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface) }
  #page aside b { font-weight: 400; color: var(--muted) }
  #page aside b span { font-size: 26px; line-height: 36px; font-weight: 600; letter-spacing: -.4px; color: var(--text) }
  #page .home { grid: auto 1fr / 1fr 480px; max-width: 1440px; margin: 0 auto; padding: 32px 0 0 32px }
  #page .hero { height: 260px; border-radius: 28px }
  #page .welcome { grid-area: 1 / 2 / 3; padding: 64px 56px 0 }
  #page .form .chips, #page .mark { display: none }
  #page .places .chips { margin: 16px 0 }
}`;
