import type { DiscoverSectionProps } from "../../discover/sectionProps";

export function JobSearchSection(_props: DiscoverSectionProps): null {
  return null;
}
