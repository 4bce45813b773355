import type { ReactElement } from "react";
import type { ScreenProps } from "../../../navigation/types";
import { DocumentList } from "../components/DocumentList";

export function DocumentListScreen({ route }: ScreenProps<"Documents">): ReactElement {
  const { side, ...filter } = route.params;
  return <DocumentList key={JSON.stringify(route.params)} side={side} initialFilter={filter} />;
}

export function SalesScreen(): ReactElement {
  return <DocumentList side="sales" />;
}
