import { billOfMaterialsInputSchema, type BillOfMaterialsInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useProductQuery, type Product } from "../../products/queries";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useBillWording } from "../billDisplay";
import { ComponentFields } from "../components/ComponentFields";
import { useBillQuery, useSaveBill, type Bill } from "../queries";

function BillForm({ product, bill }: { product: Product; bill: Bill | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const wording = useBillWording();
  const { formatUnit } = useQuantityFormatters();
  const saveBill = useSaveBill(product.id);
  const form = useSchemaForm(billOfMaterialsInputSchema, {
    yieldQty: bill?.yieldQty ?? "1",
    note: bill?.note ?? "",
    components: bill?.components.map(({ productId, qty, unit }) => ({ productId, qty, unit })) ?? []
  });

  async function submitBill(values: BillOfMaterialsInput): Promise<void> {
    await saveBill.mutateAsync(values);
    navigation.popTo("BillOfMaterials", { productId: product.id });
  }

  return (
    <FormScreen
      title={product.name}
      subtitle={t(`${wording}.title`)}
      form={form}
      submitLabel={t(`${wording}.save`)}
      onSubmit={submitBill}
    >
      <Card>
        <FormDecimalField
          control={form.control}
          name="yieldQty"
          label={t("billsOfMaterials.yield")}
          hint={t("billsOfMaterials.yieldHint")}
          suffix={formatUnit(product.unit)}
        />
      </Card>
      <ComponentFields control={form.control} />
      <Card>
        <FormTextField
          control={form.control}
          name="note"
          label={t("billsOfMaterials.note")}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

export function EditBillScreen({ route }: ScreenProps<"EditBillOfMaterials">): ReactElement {
  const { t } = useTranslation();
  const title = t(`${useBillWording()}.title`);
  const productQuery = useProductQuery(route.params.productId);
  const billQuery = useBillQuery(route.params.productId);
  return (
    <QueryScreen title={title} query={productQuery}>
      {product => (
        <QueryScreen title={title} query={billQuery}>
          {({ bill }) => <BillForm product={product} bill={bill} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
