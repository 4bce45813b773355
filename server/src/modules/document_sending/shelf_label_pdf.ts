import { buffer } from "node:stream/consumers";
import { countLabelsPerSheet, type LabelLayout } from "@tradehall/shared";
import type { BarcodeSymbol } from "./barcode_symbol";
import {
  applyStyle,
  createPdf,
  drawCell,
  type Column,
  type Pdf,
  type TextStyle
} from "./pdf_layout";
import { getTranslator } from "../../i18n/translator";

export interface LabelView {
  name: string;
  price: string;
  /** Such as "per kg", or an empty string. */
  priceNote: string;
  sku: string;
  /** In order of preference. The first that fits is printed. */
  symbols: BarcodeSymbol[];
}

export interface LabelSheet {
  author: string;
  locale: string;
  layout: LabelLayout;
  /** The positions at the start of the first sheet that stay empty. */
  skippedCount: number;
  labels: LabelView[];
}

interface Box extends Column {
  y: number;
  height: number;
}

const POINTS_PER_MM = 72 / 25.4;
const PADDING = 2.5 * POINTS_PER_MM;
/** The GS1 nominal width of a module, and the least that an office printer keeps legible. */
const MAX_MODULE_WIDTH = 0.33 * POINTS_PER_MM;
const MIN_MODULE_WIDTH = 0.19 * POINTS_PER_MM;
const QUIET_ZONE_MODULES = 11;
const CODE_HEIGHT = 8;
const TALL_LABEL_HEIGHT_MM = 30;
const INK = "#000000";

const NAME_STYLE: TextStyle = { font: "bold", size: 9, color: INK };
const NOTE_STYLE: TextStyle = { font: "regular", size: 7, color: INK };

function countModules({ widths }: BarcodeSymbol): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

function calculateModuleWidth(symbol: BarcodeSymbol, box: Box): number {
  return Math.min(MAX_MODULE_WIDTH, box.width / (countModules(symbol) + 2 * QUIET_ZONE_MODULES));
}

function drawBars(pdf: Pdf, symbol: BarcodeSymbol, box: Box): void {
  const moduleWidth = calculateModuleWidth(symbol, box);
  let x = box.x + (box.width - countModules(symbol) * moduleWidth) / 2;
  symbol.widths.forEach((width, index) => {
    if (index % 2 === 0) pdf.rect(x, box.y, width * moduleWidth, box.height);
    x += width * moduleWidth;
  });
  pdf.fill(INK);
}

function drawLabel(pdf: Pdf, label: LabelView, box: Box, isTall: boolean): void {
  const priceStyle: TextStyle = { font: "bold", size: isTall ? 19 : 14, color: INK };
  const priceColumn: Column = {
    x: box.x + box.width * 0.6,
    width: box.width * 0.4,
    align: "right"
  };
  const headerHeight = (isTall ? 3 : 2) * applyStyle(pdf, NAME_STYLE).currentLineHeight(true) + 1;
  pdf.text(label.name, box.x, box.y, {
    width: box.width * 0.58,
    height: headerHeight,
    ellipsis: true
  });
  pdf.y = box.y - 1;
  drawCell(pdf, label.price, priceStyle, priceColumn);
  pdf.y += priceStyle.size + 1;
  drawCell(pdf, label.priceNote, NOTE_STYLE, priceColumn);

  const barsTop = box.y + headerHeight + 3;
  const codeTop = box.y + box.height - CODE_HEIGHT + 1;
  const symbol = label.symbols.find(
    symbol => calculateModuleWidth(symbol, box) >= MIN_MODULE_WIDTH
  );
  if (symbol) drawBars(pdf, symbol, { ...box, y: barsTop, height: codeTop - barsTop - 1 });
  applyStyle(pdf, NOTE_STYLE).text(symbol?.text ?? label.sku, box.x, codeTop, {
    width: box.width,
    height: CODE_HEIGHT + 1,
    align: "center",
    ellipsis: true
  });
}

export function renderLabelSheets({
  author,
  locale,
  layout,
  skippedCount,
  labels
}: LabelSheet): Promise<Buffer> {
  const pdf = createPdf(
    { title: getTranslator(locale)("shelfLabels.title"), author, locale },
    {
      size: layout.paper,
      margins: { top: 0, right: 0, bottom: 0, left: 0 }
    }
  );
  labels.forEach((label, index) => {
    const position = (skippedCount + index) % countLabelsPerSheet(layout);
    if (position === 0 && index > 0) pdf.addPage();
    const left = layout.left + (position % layout.columnCount) * layout.columnPitch;
    const top = layout.top + Math.floor(position / layout.columnCount) * layout.height;
    const box = {
      x: left * POINTS_PER_MM + PADDING,
      y: top * POINTS_PER_MM + PADDING,
      width: layout.width * POINTS_PER_MM - 2 * PADDING,
      height: layout.height * POINTS_PER_MM - 2 * PADDING
    };
    drawLabel(pdf, label, box, layout.height > TALL_LABEL_HEIGHT_MM);
  });
  pdf.end();
  return buffer(pdf);
}
