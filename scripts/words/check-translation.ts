import { parse, TYPE } from "@formatjs/icu-messageformat-parser";
import type { MessageFormatElement } from "@formatjs/icu-messageformat-parser";

/** What is wrong with a translation, if anything. */
export function checkTranslation(english: string, translation?: string): string | undefined {
  if (!translation) return "Not translated";
  if (translation.includes("|")) return "Leave the note after | out of the translation";
  try {
    const [wanted, found] = [english, translation].map((message) =>
      [...new Set(placeholdersIn(parse(message)))].sort().join(" "),
    );
    return wanted === found ? undefined : `Has [${found ?? ""}] in place of [${wanted ?? ""}]`;
  } catch (error) {
    return `Not a valid message (${(error as Error).message})`;
  }
}

/** A plural counts as its value, since one language may need it where another does not. */
function placeholdersIn(elements: MessageFormatElement[]): string[] {
  return elements.flatMap((element) => {
    switch (element.type) {
      case TYPE.literal:
      case TYPE.pound:
        return [];
      case TYPE.argument:
        return `{${element.value}}`;
      case TYPE.tag:
        return [`<${element.value}>`, ...placeholdersIn(element.children)];
      case TYPE.plural: {
        const cases = Object.values(element.options).flatMap(({ value }) => value);
        return [`{${element.value}}`, ...placeholdersIn(cases)];
      }
      default:
        throw new Error("only values, plurals and tags are allowed");
    }
  });
}
