import type { OptionalModule, Permission } from "@tradehall/shared";
import type { ParseKeys } from "i18next";
import type { IconName } from "../../components/ui";
import type { PlainRouteName } from "../../navigation/types";
import type { Tone } from "../../styles/theme";

/** A tile on the Workspace tab. */
export interface Tool {
  labelKey: ParseKeys;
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
