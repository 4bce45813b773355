import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent, Screen } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ProductForm } from "../components/ProductForm";
import { useEditProduct, useProductQuery } from "../queries";

export function EditProductScreen({ route }: ScreenProps<"EditProduct">): ReactElement {
  const { productId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const editProduct = useEditProduct(productId);
  const title = t("products.editTitle");
  return (
    <QueryContent
      query={useProductQuery(productId)}
      renderFrame={state => (
        <Screen title={title} isGrouped>
          {state}
        </Screen>
      )}
    >
      {product => (
        <ProductForm
          title={title}
          product={product}
          onSubmit={values => editProduct.mutateAsync(values).then(goBack)}
        />
      )}
    </QueryContent>
  );
}
