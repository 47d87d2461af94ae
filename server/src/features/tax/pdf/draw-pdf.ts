import { familiesOf, loadSkia } from "./fonts";
import type { Weight } from "./fonts";

export type Pair = [label: string, value: string];

export interface Block {
  label: string;
  title: string;
  lines: string[];
}

/** A document in words. The limits on names and addresses keep it to one sheet. */
export interface Page {
  title: string;
  number: string;
  facts: Pair[];
  parties: Block[];
  item: Block;
  amounts: Pair[];
  total: Pair;
  notes: string[];
  signature?: Block;
}

type Pdf = InstanceType<Awaited<ReturnType<typeof loadSkia>>["PDFDocument"]>;
type Pen = ReturnType<Pdf["beginPage"]>;

interface Style {
  size: number;
  weight: Weight;
  color: string;
}

/** A column of the sheet, in points. */
interface Span {
  x: number;
  width: number;
  align?: "right";
}

const a4 = { width: 595, height: 842 };
const margin = 48;
const gap = 20;
const whole: Span = { x: margin, width: a4.width - 2 * margin };
const left: Span = { x: margin, width: (whole.width - gap) / 2 };
const right: Span = { ...left, x: margin + left.width + gap };

const colors = {
  text: "#1e2921",
  muted: "#5c645a",
  primary: "#1f5a3d",
  border: "#e6decf",
  paper: "#faf6ef",
};
const styles = {
  brand: { size: 26, weight: 600, color: colors.primary },
  title: { size: 17, weight: 600, color: colors.text },
  total: { size: 13, weight: 600, color: colors.primary },
  strong: { size: 11, weight: 600, color: colors.text },
  body: { size: 9.5, weight: 400, color: colors.text },
  small: { size: 8.5, weight: 400, color: colors.muted },
} satisfies Record<string, Style>;

export async function drawPdf(page: Page): Promise<Buffer> {
  const { PDFDocument } = await loadSkia();
  const pdf = new PDFDocument({ title: `${page.title} ${page.number}`, creator: "Amrai" });
  const pen = pdf.beginPage(a4.width, a4.height);

  // Each step starts at a height, and gives the height at which it ended.
  let y = drawHeading(pen, page, margin);
  y = drawParties(pen, page.parties, rule(pen, y));
  y = rule(pen, y);
  y = Math.max(drawBlock(pen, page.item, left, y), drawAmounts(pen, page, y));
  y = rule(pen, y);
  if (page.signature) drawBlock(pen, page.signature, { ...right, align: "right" }, y);
  for (const note of page.notes)
    y = write(pen, note, styles.small, page.signature ? left : whole, y) + 4;

  pdf.endPage();
  return pdf.close();
}

function drawHeading(pen: Pen, { title, number, facts }: Page, top: number) {
  fill(pen, colors.primary, { x: 0, width: a4.width }, 0, 8);
  write(pen, "amrai", styles.brand, left, top);
  const corner = { ...right, align: "right" } as const;
  const y = write(pen, number, styles.strong, corner, write(pen, title, styles.title, corner, top));

  // The last fact is the longest: a payment's id, or a state's name.
  const spans = [left, right].flatMap(({ x, width }) => [
    { x, width: 90 },
    { x: x + 100, width: width - 100 },
  ]);
  const ends = facts.map(([label, value], index) => {
    const span = spans[index] ?? whole;
    return write(pen, value, styles.body, span, write(pen, label, styles.small, span, y + gap));
  });
  return Math.max(...ends);
}

/** They take turns at the left and at the right. */
function drawParties(pen: Pen, parties: Block[], top: number) {
  const ends = [left, right].map((span, side) =>
    parties
      .filter((_, index) => index % 2 === side)
      .reduce((y, party) => drawBlock(pen, party, span, y) + gap, top),
  );
  return Math.max(...ends) - gap;
}

function drawBlock(pen: Pen, { label, title, lines }: Block, span: Span, top: number) {
  let y = write(pen, title, styles.strong, span, write(pen, label, styles.small, span, top) + 2);
  for (const line of lines) y = write(pen, line, styles.body, span, y);
  return y;
}

function drawAmounts(pen: Pen, { amounts, total }: Page, top: number) {
  const inset = { x: right.x + 12, width: right.width - 24 };
  const row = ([label, value]: Pair, style: Style, y: number) => {
    write(pen, label, style, inset, y);
    return write(pen, value, style, { ...inset, align: "right" }, y);
  };
  let y = top;
  for (const amount of amounts) y = row(amount, styles.body, y) + 6;
  fill(pen, colors.paper, right, y, 40);
  row(total, styles.total, y + 10);
  return y + 40;
}

function rule(pen: Pen, y: number) {
  fill(pen, colors.border, whole, y + gap, 1);
  return y + 2 * gap;
}

function fill(pen: Pen, color: string, { x, width }: Span, y: number, height: number) {
  pen.fillStyle = color;
  pen.fillRect(x, y, width, height);
}

function write(pen: Pen, text: string, { size, weight, color }: Style, span: Span, top: number) {
  pen.font = `${size}px ${familiesOf(weight)}`;
  pen.fillStyle = color;
  pen.textAlign = span.align ?? "left";
  const lineHeight = size * 1.55;
  const lines = wrap(pen, text, span.width);
  for (const [index, line] of lines.entries()) {
    pen.fillText(
      line,
      span.align ? span.x + span.width : span.x,
      top + size * 1.12 + index * lineHeight,
    );
  }
  return top + lines.length * lineHeight;
}

/** Breaks between words, and inside one only if it is wider than the column. */
function wrap(pen: Pen, text: string, width: number) {
  const fits = (line: string) => pen.measureText(line.trimEnd()).width <= width;
  if (fits(text)) return [text];
  const lettersOf = (word: string) =>
    Array.from(new Intl.Segmenter().segment(word), ({ segment }) => segment);
  const lines: string[] = [];
  for (const piece of text
    .split(/(?<= )/)
    .flatMap((word) => (fits(word) ? word : lettersOf(word)))) {
    const line = lines.pop() ?? "";
    lines.push(...(fits(line + piece) ? [line + piece] : [line, piece]));
  }
  return lines.map((line) => line.trimEnd());
}
