import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import { ProductForm } from "../components/ProductForm";
import { useAddProduct } from "../queries";

export function NewProductScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const addProduct = useAddProduct();
  return (
    <ProductForm
      title={t("products.add")}
      onSubmit={values => addProduct.mutateAsync(values).then(goBack)}
    />
  );
}
