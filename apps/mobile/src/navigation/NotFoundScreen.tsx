import type { ReactElement } from "react";
import { NotFoundState, Screen } from "../components/ui";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
