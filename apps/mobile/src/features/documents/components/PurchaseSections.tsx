import type { ReactElement } from "react";
import type { DocumentDetail } from "../queries";

export function PurchaseSections(_props: { document: DocumentDetail }): ReactElement | null {
  return null;
}
