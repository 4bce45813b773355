/** White text on each of these meets WCAG AA. */
export const SITE_ACCENT_COLORS = {
  green: "#007A64",
  blue: "#1B5FC1",
  violet: "#6B3FC4",
  rose: "#B4235A",
  orange: "#B5441A",
  slate: "#33444E"
} as const;
export type SiteAccent = keyof typeof SITE_ACCENT_COLORS;
export const SITE_ACCENTS = Object.keys(SITE_ACCENT_COLORS) as SiteAccent[];

export const MAX_SITE_PAGE_COUNT = 20;
export const MAX_PAGE_BLOCK_COUNT = 30;
export const MAX_GRID_PRODUCT_COUNT = 24;
export const MAX_SLUG_LENGTH = 60;

/** Suggests the part of a web address for a name: "Café Río" becomes "cafe-rio". */
export function suggestSlug(name: string): string {
  const words =
    name
      .normalize("NFD")
      .replace(/[\u0300-\u036f'’]/g, "")
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return words.join("-").slice(0, MAX_SLUG_LENGTH).replace(/-$/, "");
}
