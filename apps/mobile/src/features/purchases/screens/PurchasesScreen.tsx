import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { DocumentList } from "../../documents/components/DocumentList";

export function PurchasesScreen({ navigation, route }: ScreenProps<"Purchases">): ReactElement {
  const { t } = useTranslation();
  return (
    <DocumentList
      side="purchases"
      initialFilter={
        route.params?.state === "awaited" ? { kind: "purchaseOrder", state: "awaited" } : undefined
      }
      extraActions={[
        {
          label: t("purchases.reorder.title"),
          hint: t("purchases.reorder.hint"),
          icon: "package-variant",
          tone: "amber",
          onPress: () => navigation.navigate("Reorder")
        }
      ]}
    />
  );
}
