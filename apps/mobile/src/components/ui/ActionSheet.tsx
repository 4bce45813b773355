import type { ReactElement, ReactNode } from "react";
import { useIsOnline } from "../../services/appRuntime";
import type { Tone } from "../../styles/theme";
import { IconTile, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  hint?: string;
  icon: IconName;
  /** Red marks a destructive action. */
  tone?: Tone;
  requiresConnection?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  /** Stands above the actions, in place of the visible title. */
  header?: ReactNode;
  /** False entries are skipped, for actions that depend on a condition. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ title, header, actions, onClose }: ActionSheetProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Sheet title={title} isTitleHidden={header !== undefined} onClose={onClose}>
      {header}
      {actions
        .filter(action => action !== false)
        .map(({ label, hint, icon, tone = "green", requiresConnection, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={hint}
            titleTone={tone === "red" ? tone : undefined}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={null}
            disabled={requiresConnection && !isOnline}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
