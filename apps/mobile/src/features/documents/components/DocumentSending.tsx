import type { ReactElement } from "react";
import type { DocumentDetail } from "../queries";

export function DocumentSending(_props: { document: DocumentDetail }): ReactElement | null {
  return null;
}
