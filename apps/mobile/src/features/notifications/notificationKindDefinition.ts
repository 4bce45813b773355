import type { NotificationKind } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { useStackNavigation } from "../../navigation/hooks";
import type { Tone } from "../../styles/theme";

export type Navigation = ReturnType<typeof useStackNavigation>;

export interface NotificationKindDefinition {
  icon: IconName;
  tone: Tone;
  /** The subject is a business screen, so that business is selected first. */
  requiresMembership: boolean;
  openSubject(navigation: Navigation, subjectId: string): void;
}

export type NotificationKindTable = Partial<Record<NotificationKind, NotificationKindDefinition>>;
