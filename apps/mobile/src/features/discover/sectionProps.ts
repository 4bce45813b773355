import type discover from "../../i18n/locales/en/discover.json";

export type DiscoverSectionName = keyof typeof discover.sections;

export interface DiscoverSectionProps {
  /** Trimmed and debounced. Empty until the user types. */
  search: string;
  onClearSearch(): void;
}
