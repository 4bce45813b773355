import type { PaymentInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { PaymentForm } from "../components/PaymentForm";
import { useOpenAccountQuery, useRecordPayment } from "../paymentQueries";

export function RecordPaymentScreen({ route }: ScreenProps<"RecordPayment">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { location } = useWorkspace();
  const { side, contactId, itemId, locationId = location.id, mode = "money" } = route.params;
  const query = useOpenAccountQuery(side, contactId, locationId);
  const recordPayment = useRecordPayment(side);

  async function savePayment(input: PaymentInput): Promise<void> {
    // After a refusal, the form shows what another member has settled in the meantime.
    await recordPayment.mutateAsync(input, { onError: () => void query.refetch() });
    goBack();
  }

  return (
    <QueryScreen title={t(`documents.payment.modes.${mode}`)} query={query}>
      {account => (
        <PaymentForm
          side={side}
          mode={mode}
          contactId={contactId}
          locationId={locationId}
          itemId={itemId}
          account={account}
          onSubmit={savePayment}
        />
      )}
    </QueryScreen>
  );
}
