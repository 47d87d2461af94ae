import { parseSync, visitorKeys } from "oxc-parser";
import type { Node } from "oxc-parser";

export interface Fault {
  line: number;
  advice: string;
  /** The node at fault, and then each node that it lies in. */
  path: Node[];
}

const wordingCalls = /^(t|tParts|rich)$/;

/** The messages in a file, and the places where it holds words that would stay English. */
export function readSource(file: string, code: string) {
  const { program, comments } = parseSync(file, code);
  const source = (node: Node) => code.slice(node.start, node.end);
  const excused = comments
    .filter(({ value }) => /^\s*Not translated: \S/.test(value))
    .map(({ end }) => end + code.slice(end).search(/[^\s}]/));
  const messages: string[] = [];
  const faults: Fault[] = [];

  function visit(node: Node, above: Node[], isForReaders: boolean) {
    const path = [node, ...above];
    const fault = (advice: string) =>
      faults.push({ line: code.slice(0, node.start).split("\n").length, advice, path });
    const isExcused = node.type !== "Program" && excused.includes(node.start);
    const isRead = isForReaders && !isExcused && !isForMachines(node, above[0], source);
    let children = childrenOf(node);

    if (node.type === "CallExpression") {
      const [callee, [first]] = [source(node.callee), node.arguments];
      if (wordingCalls.test(callee)) {
        if (first?.type === "Literal") messages.push(String(first.value));
        else if (isRead) fault("Write the English out in the call, as one plain string.");
        if (!above.some(({ type }) => type.includes("Function"))) {
          fault("This runs once, in English. Put it in a function, or in translated(() => …).");
        }
        children = children.filter((child) => child !== first);
      } else if (isRead && callee === "counted") {
        fault("counted() is English. Use howMany, or a plural in the message.");
      } else if (callee === "memo" && /\bt\(/.test(code) && !code.includes("useLanguage()")) {
        fault("Call useLanguage() in it, or it keeps its words when the language changes.");
      }
    }
    const namesScreen = /\/(navigation|shell)\//.test(file) && nameOf(above[0], source) === "name";
    const text = isRead && !namesScreen ? textOf(node, above[0]) : undefined;
    if (text && isWords(text, path, source)) fault(`Bare words: ${text.trim().slice(0, 70)}`);
    for (const child of children) visit(child, path, isRead);
  }
  visit(program, [], true);
  return { messages, faults };
}

const childrenOf = (node: Node) =>
  (visitorKeys[node.type] ?? [])
    .flatMap((key) => (node as unknown as Record<string, Node | (Node | null)[] | null>)[key])
    .filter((child) => child !== null && child !== undefined);

/** A template's blanks become `{}`, and only the text of HTML is kept. */
function textOf(node: Node, parent?: Node) {
  if (node.type === "JSXText") return node.value.replace(/\s+/g, " ");
  if (node.type === "Literal") return typeof node.value === "string" ? node.value : undefined;
  if (node.type !== "TemplateLiteral") return undefined;
  const text = node.quasis.map(({ value }) => value.cooked).join("{}");
  const isHtml = parent?.type === "TaggedTemplateExpression" || /<\/?\w/.test(text);
  const spoken = (tag: string) => /\b(?:alt|aria-label|placeholder)="(.*?)"/.exec(tag)?.[1] ?? "";
  return isHtml
    ? text.replace(/<[^>]*>?/g, (tag) => ` ${spoken(tag)} `).replace(/\s+/g, " ")
    : text;
}

const textNames =
  /^(aria-(label|valuetext)|alt|\w*([lL]abel|[tT]itle|[mM]essage|[hH]int|[pP]laceholder)|caption|headline|gist)$/;
const looksLikeSql =
  /^([\w.{}]+ as \w+|is not|not in|is (not )?distinct from)$|^[\s(]*(select|create table) /;
const passesOn = /^(JSXExpressionContainer|(Conditional|Logical|Parenthesized|TSAs)Expression)$/;

function isWords(text: string, [node, ...above]: Node[], source: (node: Node) => string) {
  if (!/[A-Za-z]{2}/.test(text.replaceAll("Amrai", ""))) return false;
  const holder = above.find(({ type }) => !passesOn.test(type));
  if (node?.type === "JSXText" || holder?.type === "JSXElement") return true;
  if (textNames.test(nameOf(holder, source))) return true;
  const isPhrase =
    /\s/.test(text) && /(^|\s)([A-Z][a-z'-]+|[a-z][a-z']+)[.,:?!…]?(\s|$)/.test(text);
  return (isPhrase && !looksLikeSql.test(text)) || /^[A-Z][a-z'-]+[.:?!…]?$/.test(text);
}

const machineCalls =
  /^(?!ApiError)([A-Z]\w*)?(Error|Fault)$|^(RegExp|require|Symbol)$|\b(log|console|sql)\.\w+$|\.(description|header|headers|type|startsWith|endsWith|includes|split)$/;
const screenCalls = /\b(nav|navigation|useNav\(\))\.\w+$|^addressOfScreen$/;
const machineNames = /^(summary|to|screen|key|testID|style|rel|d|fontFamily|cacheControl)$/;

/** Names, queries, logs and the API's own manual, which no guest or owner reads. */
function isForMachines(node: Node, parent: Node | undefined, source: (node: Node) => string) {
  if (/^(Import|ExportAll|TS(Literal|TypeAlias|Interface|Module))/.test(node.type)) return true;
  if (node.type === "TaggedTemplateExpression") return source(node.tag) !== "html";
  const isText = node.type === "Literal" || node.type === "TemplateLiteral";
  switch (parent?.type) {
    case "CallExpression":
    case "NewExpression":
      if (node === parent.callee) return false;
      if (node === parent.arguments[0] && screenCalls.test(source(parent.callee))) return true;
      return machineCalls.test(source(parent.callee));
    case "BinaryExpression":
      return isText && parent.operator !== "+";
    case "SwitchCase":
      return node === parent.test;
    case "MemberExpression":
      return node === parent.property;
    case "Property":
      return node === parent.key || (isText && machineNames.test(nameOf(parent, source)));
    default:
      return machineNames.test(nameOf(parent, source));
  }
}

function nameOf(holder: Node | undefined, source: (node: Node) => string) {
  if (holder?.type === "JSXAttribute") return source(holder.name);
  if (holder?.type === "Property") return source(holder.key).replaceAll('"', "");
  if (holder?.type === "AssignmentPattern") return source(holder.left);
  return holder?.type === "VariableDeclarator" ? source(holder.id) : "";
}
