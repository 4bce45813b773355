import type { ReactElement } from "react";
import { IconTile, ListRow, type IconName, type ListRowProps } from "../../../components/ui";
import type { Tone } from "../../../styles/theme";

interface SettingsRowProps extends Omit<ListRowProps, "leading" | "titleTone"> {
  icon: IconName;
  /** Red marks a destructive action. */
  tone: Tone;
}

export function SettingsRow({ icon, tone, ...props }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      titleTone={tone === "red" ? tone : undefined}
      {...props}
    />
  );
}
