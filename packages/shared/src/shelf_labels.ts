import { z } from "zod";
import { idSchema } from "./inputs/primitives";

export const MAX_LABEL_PRODUCT_COUNT = 100;
export const MAX_LABEL_COUNT = 1000;

/** In millimetres. `left` and `top` place the first label; a pitch is from one label to the next. */
export const LABEL_LAYOUTS = {
  "a4-21": {
    paper: "A4",
    columnCount: 3,
    rowCount: 7,
    width: 63.5,
    height: 38.1,
    left: 7.25,
    top: 15.15,
    columnPitch: 66
  },
  "a4-24": {
    paper: "A4",
    columnCount: 3,
    rowCount: 8,
    width: 63.5,
    height: 33.9,
    left: 7.25,
    top: 12.9,
    columnPitch: 66
  },
  "a4-14": {
    paper: "A4",
    columnCount: 2,
    rowCount: 7,
    width: 99.1,
    height: 38.1,
    left: 4.65,
    top: 15.15,
    columnPitch: 101.6
  },
  "letter-30": {
    paper: "LETTER",
    columnCount: 3,
    rowCount: 10,
    width: 66.675,
    height: 25.4,
    left: 4.7625,
    top: 12.7,
    columnPitch: 69.85
  },
  "letter-14": {
    paper: "LETTER",
    columnCount: 2,
    rowCount: 7,
    width: 101.6,
    height: 33.867,
    left: 3.969,
    top: 21.167,
    columnPitch: 106.363
  }
} as const;
export type LabelLayoutId = keyof typeof LABEL_LAYOUTS;
export type LabelLayout = (typeof LABEL_LAYOUTS)[LabelLayoutId];
export const LABEL_LAYOUT_IDS = Object.keys(LABEL_LAYOUTS) as [LabelLayoutId, ...LabelLayoutId[]];

export interface LabelItem {
  productId: string;
  copyCount: number;
}

export function countLabels(items: readonly LabelItem[]): number {
  return items.reduce((sum, item) => sum + item.copyCount, 0);
}

/** Returns `items` as the value of a query parameter. */
export function formatLabelItems(items: readonly LabelItem[]): string {
  return items.map(item => `${item.productId}:${item.copyCount}`).join(",");
}

/** Reverses `formatLabelItems`, without validating the result. */
export function parseLabelItems(text: string): LabelItem[] {
  return text.split(",").map(pair => {
    const [productId = "", copyCount] = pair.split(":");
    return { productId, copyCount: Number(copyCount) };
  });
}

export const labelItemsSchema = z
  .array(z.object({ productId: idSchema, copyCount: z.int().min(1).max(MAX_LABEL_COUNT) }))
  .min(1)
  .max(MAX_LABEL_PRODUCT_COUNT)
  .refine(
    items => countLabels(items) <= MAX_LABEL_COUNT,
    `expected at most ${MAX_LABEL_COUNT} labels`
  );

export function countLabelsPerSheet({ columnCount, rowCount }: LabelLayout): number {
  return columnCount * rowCount;
}
