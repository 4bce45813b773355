import type { Industry, OptionalModule, Permission } from "@tradehall/shared";
import type { ParseKeys } from "i18next";
import type { IconName } from "../../components/ui";
import type { PlainRouteName } from "../../navigation/types";
import type { Tone } from "../../styles/theme";

/** A tile on the Workspace tab. */
export interface Tool {
  labelKey: ParseKeys;
  /** Overrides `labelKey` where an industry has its own term. */
  labelKeyByIndustry?: Partial<Record<Industry, ParseKeys>>;
  /** The industries that rarely need the tool, for which its tile is behind "More". */
  secondaryIndustries?: readonly Industry[];
  icon: IconName;
  tone: Tone;
  route: PlainRouteName;
  /** The tile shows only with this permission, while its module is active. Null shows it to all. */
  permission: Permission | null;
  /** Hides a tile without a permission while this module is inactive. */
  module?: OptionalModule;
}

/** A row of the Workspace tab's "Needs attention" list. It shows while `count` is above zero. */
export interface AttentionItem {
  count: number;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** A figure on the Workspace tab's "Today" card, which opens the records behind it. */
export interface TodayFigure {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}
