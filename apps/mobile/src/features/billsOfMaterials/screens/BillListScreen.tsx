import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ProductPickerSheet } from "../../inventory/components/ProductPickerSheet";
import { BILL_ICON_STYLE, useBillWording } from "../billDisplay";
import { BillList } from "../components/BillList";

export function BillListScreen({ navigation }: ScreenProps<"BillsOfMaterials">): ReactElement {
  const { t } = useTranslation();
  const wording = useBillWording();
  const { location } = useWorkspace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = {
    label: t(`${wording}.add`),
    requiresConnection: true,
    onPress: () => setIsPickerOpen(true)
  };
  return (
    <Screen title={t(`${wording}.listTitle`)} actions={<IconButton icon="plus" {...addAction} />}>
      <BillList
        kind="all"
        onSelect={productId => navigation.navigate("BillOfMaterials", { productId })}
        emptyState={
          <EmptyState
            {...BILL_ICON_STYLE}
            title={t(`${wording}.emptyTitle`)}
            message={t(`${wording}.emptyMessage`)}
            action={addAction}
          />
        }
      />
      {isPickerOpen && (
        <ProductPickerSheet
          locationId={location.id}
          includesUntracked
          onSelect={product =>
            navigation.navigate("EditBillOfMaterials", { productId: product.id })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
