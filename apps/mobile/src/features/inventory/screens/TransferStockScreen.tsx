import { stockTransferInputSchema, type StockTransferInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormSelect, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, EmptyState, Screen, SelectField, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { TransferLines } from "../components/TransferLines";
import { useTransferStock } from "../queries";
import { useLocationOptions } from "../useLocationOptions";

export function TransferStockScreen({ route }: ScreenProps<"TransferStock">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { location } = useWorkspace();
  const locationOptions = useLocationOptions();
  const transferStock = useTransferStock();
  const productId = route.params?.productId;
  const form = useSchemaForm(stockTransferInputSchema, {
    id: useGeneratedId(),
    fromLocationId: location.id,
    toLocationId: locationOptions.find(option => option.value !== location.id)?.value,
    lines: productId ? [{ productId, qty: "1" }] : [],
    note: ""
  });
  const { control } = form;
  const [fromLocationId, toLocationId] = useWatch({
    control,
    name: ["fromLocationId", "toLocationId"]
  });
  const title = t("inventory.transfer.title");

  function changeSource(locationId: string): void {
    if (locationId === toLocationId) form.setValue("toLocationId", fromLocationId);
    form.setValue("fromLocationId", locationId);
  }

  async function saveTransfer(values: StockTransferInput): Promise<void> {
    const { toLocationName } = await transferStock.mutateAsync(values);
    showToast(t("inventory.transfer.done", { location: toLocationName }));
    goBack();
  }

  if (locationOptions.length < 2) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="swap-horizontal"
          tone="blue"
          title={t("inventory.transfer.oneLocationTitle")}
          message={t("inventory.transfer.oneLocationMessage")}
          action={{ label: t("common.goBack"), variant: "tonal", onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("inventory.transfer.save")}
      onSubmit={saveTransfer}
    >
      <Card>
        <SelectField
          label={t("inventory.transfer.from")}
          options={locationOptions}
          value={fromLocationId}
          onChange={changeSource}
        />
        <FormSelect
          control={control}
          name="toLocationId"
          label={t("inventory.transfer.to")}
          options={locationOptions.filter(option => option.value !== fromLocationId)}
        />
      </Card>
      <TransferLines control={control} />
      <Card>
        <FormTextField control={control} name="note" label={t("inventory.note")} isOptional />
      </Card>
    </FormScreen>
  );
}
