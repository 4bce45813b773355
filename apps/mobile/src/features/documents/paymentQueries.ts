import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { DocumentSide, PaymentInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Payment = Schemas["Payment"];
export type OpenAccount = Schemas["OpenAccount"];
export type Statement = Schemas["Statement"];

export function useOpenAccountQuery(
  side: DocumentSide,
  contactId: string,
  locationId: string
): UseQueryResult<OpenAccount> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "openAccount", side, contactId, locationId],
    queryFn: ({ signal }) =>
      api.get(`/businesses/{businessId}/contacts/{contactId}/open-items/${side}`, {
        path: { businessId, contactId },
        query: { locationId },
        signal
      }),
    // The payment form takes its default amount from this, so an earlier result must not be reused.
    gcTime: 0
  });
}

export function useStatementQuery(
  side: DocumentSide,
  contactId: string,
  period: { from: string; to: string }
): UseQueryResult<Statement> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "contactStatement", side, contactId, period],
    queryFn: ({ signal }) =>
      api.get(`/businesses/{businessId}/contacts/{contactId}/statement/${side}`, {
        path: { businessId, contactId },
        query: period,
        signal
      })
  });
}

export function usePaymentQuery(side: DocumentSide, paymentId: string): UseQueryResult<Payment> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "payment", side, paymentId],
    queryFn: ({ signal }) =>
      api.get(`/businesses/{businessId}/payments/${side}/{paymentId}`, {
        path: { businessId, paymentId },
        signal
      })
  });
}

export function useRecordPayment(
  side: DocumentSide
): UseMutationResult<Payment, Error, PaymentInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post(`/businesses/{businessId}/payments/${side}`, { path: { businessId }, body })
  );
}

export function useReversePayment(
  side: DocumentSide,
  paymentId: string
): UseMutationResult<Payment, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post(`/businesses/{businessId}/payments/${side}/{paymentId}/reverse`, {
      path: { businessId, paymentId }
    })
  );
}
