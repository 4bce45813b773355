import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ProductForm } from "../components/ProductForm";
import { useAddProduct } from "../queries";

export function NewProductScreen({ route }: ScreenProps<"NewProduct">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const addProduct = useAddProduct();
  return (
    <ProductForm
      title={t("products.add")}
      barcode={route.params?.barcode}
      onSubmit={values => addProduct.mutateAsync(values).then(goBack)}
    />
  );
}
