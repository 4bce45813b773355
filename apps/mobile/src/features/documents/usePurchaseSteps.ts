import type { DocumentDetail } from "./queries";
import type { DocumentStep } from "./useDocumentSteps";

export function usePurchaseSteps(_document: DocumentDetail): DocumentStep[] {
  return [];
}
