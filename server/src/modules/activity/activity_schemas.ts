import type { ActivityKind } from "@tradehall/shared";

export interface NewActivity {
  kind: ActivityKind;
  subjectId: string;
  /** Set when the change concerns one location, so that only its members see the entry. */
  locationId?: string;
  parameters: Record<string, string>;
  occurredAt: Date;
}
