import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { useSetProductArchived, type Product } from "./queries";

/** Returns a function that restores an archived product, or archives another after asking. */
export function useProductArchiving(): (product: Product) => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation, showToast, showErrorToast } = useFeedback();
  const { mutateAsync } = useSetProductArchived();
  return async ({ id: productId, name, isArchived }) => {
    const confirmation = {
      title: t("products.archiveTitle", { name }),
      message: t("products.archiveMessage"),
      confirmLabel: t("products.archiveShort"),
      isDestructive: true
    };
    if (!isArchived && !(await requestConfirmation(confirmation))) return;
    await mutateAsync({ productId, isArchived: !isArchived }).then(
      () =>
        showToast(t(isArchived ? "products.restoredToast" : "products.archivedToast", { name })),
      showErrorToast
    );
  };
}
