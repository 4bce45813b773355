import { buffer } from "node:stream/consumers";
import type { TFunction } from "i18next";
import { getTranslator } from "../../i18n/translator";
import type {
  DocumentView,
  PageView,
  PartyView,
  PayslipView,
  StatementView
} from "./document_view";
import {
  COLORS,
  CONTENT_WIDTH,
  createPdf,
  drawCell,
  drawRule,
  drawSideBySide,
  drawText,
  FULL_WIDTH,
  measureText,
  PAGE_MARGIN,
  reserveHeight,
  TEXT_STYLES,
  type Column,
  type Pdf
} from "./pdf_layout";

const LOGO_SIZE = 56;
const SECTION_GAP = 22;
const ROW_PADDING = 7;
const SUMMARY_ROW_HEIGHT = 18;
const FINAL_TOTAL_HEIGHT = 32;

function createRightColumn(rightEdge: number, width: number): Column {
  return { x: PAGE_MARGIN + rightEdge - width, width, align: "right" };
}

const TITLE_COLUMN = createRightColumn(CONTENT_WIDTH, 210);
const AMOUNT_COLUMN = createRightColumn(CONTENT_WIDTH, 80);
const TOTALS_COLUMN: Column = { x: PAGE_MARGIN + 279, width: 220 };

/** Divides the page's width into `count` equal columns, and returns the one at `index`. */
function getGridColumn(index: number, count: number): Column {
  const step = CONTENT_WIDTH / count;
  return { x: PAGE_MARGIN + index * step, width: step - 14 };
}

function drawHeader(pdf: Pdf, view: PageView): void {
  drawSideBySide(pdf, [
    () => {
      if (!view.logoPng) {
        drawText(pdf, view.issuer.name, TEXT_STYLES.accent, { x: PAGE_MARGIN, width: 270 });
        return;
      }
      pdf.image(view.logoPng, PAGE_MARGIN, PAGE_MARGIN, { fit: [LOGO_SIZE * 3, LOGO_SIZE] });
      pdf.y = PAGE_MARGIN + LOGO_SIZE;
    },
    () => {
      drawText(pdf, view.title, TEXT_STYLES.title, TITLE_COLUMN);
      drawText(pdf, view.number, TEXT_STYLES.body, TITLE_COLUMN);
      const statusStyle = view.isStatusAdverse ? TEXT_STYLES.warning : TEXT_STYLES.accent;
      drawText(pdf, view.statusLabel ?? "", statusStyle, TITLE_COLUMN);
    }
  ]);
}

function drawParties(pdf: Pdf, parties: PartyView[]): void {
  drawSideBySide(
    pdf,
    parties.map((party, index) => () => {
      const column = getGridColumn(index, parties.length);
      drawText(pdf, party.label, TEXT_STYLES.label, column);
      pdf.y += 2;
      drawText(pdf, party.name, TEXT_STYLES.strong, column);
      drawText(pdf, party.details.join("\n"), TEXT_STYLES.secondary, column);
    })
  );
}

function drawFacts(pdf: Pdf, { facts }: PageView): void {
  drawSideBySide(
    pdf,
    facts.map((fact, index) => () => {
      const column = getGridColumn(index, Math.max(facts.length, 4));
      drawText(pdf, fact.label, TEXT_STYLES.label, column);
      drawText(pdf, fact.value, TEXT_STYLES.body, column);
    })
  );
}

interface Table<Row> {
  descriptionWidth: number;
  figureColumns: (Column & { label: string; key: keyof Row })[];
  rows: Row[];
}

type TableRow<Row> = Record<keyof Row, string> & { description: string; detail?: string };

function drawTable<Row extends TableRow<Row>>(
  pdf: Pdf,
  t: TFunction,
  { descriptionWidth, figureColumns, rows }: Table<Row>
): void {
  const descriptionColumn = { x: PAGE_MARGIN, width: descriptionWidth };

  function drawTableHeader(): void {
    drawCell(pdf, t("document.description"), TEXT_STYLES.label, descriptionColumn);
    for (const column of figureColumns) drawCell(pdf, column.label, TEXT_STYLES.label, column);
    pdf.y += 15;
    drawRule(pdf, FULL_WIDTH, COLORS.text);
  }

  drawTableHeader();
  for (const row of rows) {
    const { description, detail = "" } = row;
    const textHeight =
      measureText(pdf, description, TEXT_STYLES.body, descriptionColumn) +
      measureText(pdf, detail, TEXT_STYLES.secondary, descriptionColumn);
    if (reserveHeight(pdf, textHeight + 2 * ROW_PADDING)) drawTableHeader();
    pdf.y += ROW_PADDING;
    for (const column of figureColumns) drawCell(pdf, row[column.key], TEXT_STYLES.body, column);
    drawText(pdf, description, TEXT_STYLES.body, descriptionColumn);
    drawText(pdf, detail, TEXT_STYLES.secondary, descriptionColumn);
    pdf.y += ROW_PADDING - 2;
    drawRule(pdf, FULL_WIDTH);
  }
}

function drawTaxRates(pdf: Pdf, { taxRates, locale }: PageView): void {
  if (taxRates.length === 0) return;
  const t = getTranslator(locale);
  const rows = [
    { rate: t("document.taxRate"), net: t("document.net"), tax: t("document.tax") },
    ...taxRates
  ];
  rows.forEach((row, index) => {
    const style = index === 0 ? TEXT_STYLES.label : TEXT_STYLES.secondary;
    reserveHeight(pdf, SUMMARY_ROW_HEIGHT);
    drawCell(pdf, row.rate, style, { x: PAGE_MARGIN, width: 56 });
    drawCell(pdf, row.net, style, createRightColumn(140, 80));
    drawCell(pdf, row.tax, style, createRightColumn(220, 74));
    pdf.y += SUMMARY_ROW_HEIGHT - 3;
  });
}

function drawTotals(pdf: Pdf, { subtotals, finalTotal }: PageView): void {
  const labelColumn = { x: TOTALS_COLUMN.x + 10, width: 90 };
  const valueColumn = createRightColumn(CONTENT_WIDTH - 10, 105);
  for (const { label, value } of subtotals) {
    drawCell(pdf, label, TEXT_STYLES.secondary, labelColumn);
    drawCell(pdf, value, TEXT_STYLES.body, valueColumn);
    pdf.y += SUMMARY_ROW_HEIGHT;
  }
  const top = pdf.y;
  pdf.roundedRect(TOTALS_COLUMN.x, top, TOTALS_COLUMN.width, FINAL_TOTAL_HEIGHT, 6);
  pdf.fill(COLORS.tint);
  pdf.y = top + 9;
  drawCell(pdf, finalTotal.label, TEXT_STYLES.heading, labelColumn);
  drawCell(pdf, finalTotal.value, TEXT_STYLES.heading, valueColumn);
  pdf.y = top + FINAL_TOTAL_HEIGHT;
}

function drawSummary(pdf: Pdf, view: PageView): void {
  const rowCount = Math.max(view.subtotals.length, view.taxRates.length);
  reserveHeight(pdf, rowCount * SUMMARY_ROW_HEIGHT + FINAL_TOTAL_HEIGHT);
  drawSideBySide(pdf, [() => drawTotals(pdf, view), () => drawTaxRates(pdf, view)]);
}

function drawParagraph(pdf: Pdf, label: string, text: string): void {
  if (!text) return;
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, 40);
  drawText(pdf, label, TEXT_STYLES.label, FULL_WIDTH);
  drawText(pdf, text, label ? TEXT_STYLES.body : TEXT_STYLES.secondary, FULL_WIDTH);
}

function drawPageNumbers(pdf: Pdf, t: TFunction, view: PageView): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    pdf.y = pdf.page.height - PAGE_MARGIN + 6;
    const reference = `${view.title} ${view.number}`;
    drawCell(pdf, reference, TEXT_STYLES.secondary, { x: PAGE_MARGIN, width: 400 });
    drawCell(
      pdf,
      t("document.page", { pageNumber: index + 1, pageCount: count }),
      TEXT_STYLES.secondary,
      AMOUNT_COLUMN
    );
  }
}

/** Renders A4 pages. A line is never split from its figures, and each page repeats the header. */
function renderPdf<Row extends TableRow<Row>>(view: PageView, table: Table<Row>): Promise<Buffer> {
  const t = getTranslator(view.locale);
  const pdf = createPdf({
    title: `${view.title} ${view.number}`,
    author: view.issuer.name,
    locale: view.locale
  });
  drawHeader(pdf, view);
  pdf.y += SECTION_GAP;
  drawParties(pdf, [view.issuer, ...view.recipients]);
  pdf.y += SECTION_GAP;
  drawFacts(pdf, view);
  pdf.y += SECTION_GAP;
  drawTable(pdf, t, table);
  pdf.y += SECTION_GAP - ROW_PADDING;
  drawSummary(pdf, view);
  drawParagraph(pdf, t("document.notes"), view.notes);
  drawParagraph(pdf, "", view.footer);
  drawPageNumbers(pdf, t, view);
  pdf.end();
  return buffer(pdf);
}

export function renderDocumentPdf(view: DocumentView): Promise<Buffer> {
  const t = getTranslator(view.locale);
  const priceEdge = view.hasTax ? 362 : 411;
  const taxColumn = {
    label: t("document.tax"),
    key: "taxRate",
    ...createRightColumn(411, 42)
  } as const;
  return renderPdf(view, {
    descriptionWidth: priceEdge - 136,
    figureColumns: [
      { label: t("document.quantity"), key: "quantity", ...createRightColumn(priceEdge - 78, 50) },
      { label: t("document.price"), key: "unitPrice", ...createRightColumn(priceEdge, 70) },
      ...(view.hasTax ? [taxColumn] : []),
      { label: t("document.amount"), key: "amount", ...AMOUNT_COLUMN }
    ],
    rows: view.lines
  });
}

export function renderStatementPdf(view: StatementView): Promise<Buffer> {
  const t = getTranslator(view.locale);
  return renderPdf(view, {
    descriptionWidth: 240,
    figureColumns: [
      { label: t("document.date"), key: "date", ...createRightColumn(320, 72) },
      { label: t("document.amount"), key: "amount", ...createRightColumn(411, 80) },
      { label: t("statement.balance"), key: "balance", ...AMOUNT_COLUMN }
    ],
    rows: view.entries
  });
}

export function renderPayslipPdf(view: PayslipView): Promise<Buffer> {
  const t = getTranslator(view.locale);
  return renderPdf(view, {
    descriptionWidth: 240,
    figureColumns: [
      { label: t("payslip.hours"), key: "hours", ...createRightColumn(330, 82) },
      { label: t("payslip.rate"), key: "rate", ...createRightColumn(411, 72) },
      { label: t("document.amount"), key: "amount", ...AMOUNT_COLUMN }
    ],
    rows: view.lines
  });
}
