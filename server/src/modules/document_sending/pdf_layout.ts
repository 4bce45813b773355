import { createRequire } from "node:module";
import PDFDocument from "pdfkit";

export type Pdf = PDFKit.PDFDocument;

export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = 499;
const BOTTOM_MARGIN = 64;

export const COLORS = {
  text: "#111B21",
  secondary: "#54656F",
  accent: "#007A64",
  warning: "#B3261E",
  tint: "#DDF4EE",
  separator: "#E1E6EA"
};

export interface TextStyle {
  font: "regular" | "bold";
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: "bold", size: 22, color: COLORS.text },
  heading: { font: "bold", size: 12, color: COLORS.text },
  accent: { font: "bold", size: 12, color: COLORS.accent },
  warning: { font: "bold", size: 12, color: COLORS.warning },
  strong: { font: "bold", size: 10, color: COLORS.text },
  body: { font: "regular", size: 9.5, color: COLORS.text },
  secondary: { font: "regular", size: 9, color: COLORS.secondary },
  label: { font: "bold", size: 8, color: COLORS.secondary }
} satisfies Record<string, TextStyle>;

export interface Column {
  x: number;
  width: number;
  align?: "left" | "right";
}

export const FULL_WIDTH: Column = { x: PAGE_MARGIN, width: CONTENT_WIDTH };

const LINE_GAP = 2;

// pdfkit's built-in fonts cover only Western European text. DejaVu adds Greek and Cyrillic.
function resolveFontPath(fileName: string): string {
  return createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fileName}`);
}

export function createPdf(
  { title, author, locale }: { title: string; author: string; locale: string },
  page: Pick<PDFKit.PDFDocumentOptions, "size" | "margins"> = {}
): Pdf {
  return new PDFDocument({
    size: "A4",
    margins: { top: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: BOTTOM_MARGIN },
    ...page,
    bufferPages: true,
    lang: locale,
    info: { Title: title, Author: author, Creator: "Tradehall" }
  })
    .registerFont("regular", resolveFontPath("DejaVuSansCondensed.ttf"))
    .registerFont("bold", resolveFontPath("DejaVuSansCondensed-Bold.ttf"));
}

export function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  return pdf.font(style.font).fontSize(style.size).fillColor(style.color);
}

export function measureText(pdf: Pdf, text: string, style: TextStyle, column: Column): number {
  if (!text) return 0;
  return applyStyle(pdf, style).heightOfString(text, { width: column.width, lineGap: LINE_GAP });
}

/** Wraps `text` in the column from `pdf.y`, and moves `pdf.y` below it. */
export function drawText(pdf: Pdf, text: string, style: TextStyle, column: Column): void {
  if (!text) return;
  const { x, width, align } = column;
  applyStyle(pdf, style).text(text, x, pdf.y, { width, align, lineGap: LINE_GAP });
}

/** Draws one line at `pdf.y` without moving it. Text wider than the column is scaled to fit. */
export function drawCell(pdf: Pdf, text: string, style: TextStyle, column: Column): void {
  const top = pdf.y;
  const naturalWidth = applyStyle(pdf, style).widthOfString(text);
  const width = Math.min(naturalWidth, column.width);
  if (width < naturalWidth) pdf.fontSize((style.size * width) / naturalWidth);
  const x = column.align === "right" ? column.x + column.width - width : column.x;
  pdf.text(text, x, top, { lineBreak: false });
  pdf.y = top;
}

export function drawRule(pdf: Pdf, column: Column, color = COLORS.separator): void {
  pdf
    .moveTo(column.x, pdf.y)
    .lineTo(column.x + column.width, pdf.y)
    .lineWidth(0.75)
    .stroke(color);
}

/** Starts each block at the same height, and moves `pdf.y` below the tallest. */
export function drawSideBySide(pdf: Pdf, drawBlocks: (() => void)[]): void {
  const top = pdf.y;
  const bottoms = drawBlocks.map(drawBlock => {
    pdf.y = top;
    drawBlock();
    return pdf.y;
  });
  pdf.y = Math.max(top, ...bottoms);
}

/** Starts a new page unless `height` fits on this one, and returns whether it did. */
export function reserveHeight(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= pdf.page.maxY()) return false;
  pdf.addPage();
  return true;
}
