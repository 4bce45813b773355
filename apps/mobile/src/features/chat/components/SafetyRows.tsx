import type { ReactElement } from "react";
import { IconTile, ListRow, RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useIsOnline } from "../../../services/appRuntime";
import { useSafetyActions } from "../../social/useSafetyActions";

/** Report and Block, for the other person of a one-to-one chat. */
export function SafetyRows({ userId, name }: { userId: string; name: string }): ReactElement {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const actions = [
    createReportAction("person", userId),
    createBlockAction({ id: userId, name }, () => navigation.popTo("Tabs", { screen: "Chats" }))
  ];
  return (
    <RowGroup>
      {actions.map(({ label, icon, tone = "red", onPress }) => (
        <ListRow
          key={label}
          title={label}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={null}
          disabled={!isOnline}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}
