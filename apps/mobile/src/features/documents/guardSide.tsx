import { DOCUMENT_SIDES, type DocumentSide } from "@tradehall/shared";
import type { ComponentType } from "react";
import { AccessDeniedState, NotFoundState, Screen } from "../../components/ui";
import { useWorkspace } from "../business/workspace";

/** Guards a screen with the permission of the side in its route, which a link may have misspelt. */
export function guardSide<Props extends { route: { params: { side: DocumentSide } } }>(
  action: "view" | "manage",
  GuardedScreen: ComponentType<Props>
): ComponentType<Props> {
  return function SideGuard(props: Props) {
    const { hasPermission } = useWorkspace();
    const { side } = props.route.params;
    if (hasPermission(`${side}.${action}`)) return <GuardedScreen {...props} />;
    return (
      <Screen>{DOCUMENT_SIDES.includes(side) ? <AccessDeniedState /> : <NotFoundState />}</Screen>
    );
  };
}
