import escapeHtml from "escape-html";

/** Text that is already markup. Any other value is escaped when it goes into a page. */
export class Markup {
  constructor(readonly text: string) {}
}

type Value = Markup | string | number | false | null | undefined | Value[];

export const html = (parts: TemplateStringsArray, ...values: Value[]) =>
  new Markup(String.raw({ raw: parts }, ...values.map(write)));

function write(value: Value): string {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(write).join("");
  return value === false ? "" : escapeHtml(String(value ?? ""));
}

/** A browser reads no entities in a script, so JSON's own escape keeps `</script>` from ending it. */
export const jsonScript = (attributes: Markup, json: string) =>
  new Markup(`<script ${attributes.text}>${json.replaceAll("<", "\\u003c")}</script>`);
