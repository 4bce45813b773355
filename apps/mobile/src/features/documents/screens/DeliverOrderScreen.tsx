import { quantitySchema } from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Banner, Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { getDocumentTitle, joinDetails } from "../documentDisplay";
import { useDocumentMutation, useDocumentQuery, type DocumentDetail } from "../queries";

const deliveryFormSchema = z.object({
  lines: z.array(z.object({ lineNumber: z.int(), qty: quantitySchema.nullable() }))
});

function DeliveryForm({ order }: { order: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatNumber } = useWorkspace();
  const id = useGeneratedId();
  const { mutateAsync } = useDocumentMutation();
  const [openLines] = useState(() =>
    order.lines
      .map(line => ({ ...line, qty: new Big(line.qty).minus(line.movedQty).toFixed() }))
      .filter(line => line.qty !== "0")
  );
  const form = useSchemaForm(deliveryFormSchema, { lines: openLines });
  const isEmpty = useWatch({ control: form.control, name: "lines" }).every(
    line => Number(line.qty) === 0
  );

  async function saveDelivery(values: z.infer<typeof deliveryFormSchema>): Promise<void> {
    const lines = values.lines.flatMap(({ lineNumber, qty }) =>
      qty && Number(qty) > 0 ? { lineNumber, qty } : []
    );
    await mutateAsync((api, businessId) =>
      api.post("/businesses/{businessId}/documents/sales/{documentId}/deliveries", {
        path: { businessId, documentId: order.id },
        body: { id, lines }
      })
    );
    goBack();
  }

  return (
    <FormScreen
      title={t("documents.delivery.title")}
      subtitle={joinDetails([getDocumentTitle(order), order.contactName])}
      form={form}
      submitLabel={t("documents.delivery.save")}
      isSubmitDisabled={isEmpty}
      onSubmit={saveDelivery}
    >
      <Banner
        tone="blue"
        icon="truck-outline"
        message={t(
          openLines.length > 0 ? "documents.delivery.notice" : "documents.delivery.complete"
        )}
      />
      {openLines.length > 0 && (
        <Card>
          {openLines.map((line, index) => (
            <FormDecimalField
              key={line.lineNumber}
              control={form.control}
              name={`lines.${index}.qty`}
              label={line.description}
              hint={t("documents.delivery.remaining", { qty: formatNumber(line.qty) })}
            />
          ))}
        </Card>
      )}
    </FormScreen>
  );
}

export function DeliverOrderScreen({ route }: ScreenProps<"DeliverOrder">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t("documents.delivery.title")}
      query={useDocumentQuery("sales", route.params.documentId)}
    >
      {order => <DeliveryForm order={order} />}
    </QueryScreen>
  );
}
