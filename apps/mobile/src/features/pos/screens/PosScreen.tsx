import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton, ListSkeleton, QueryContent, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery } from "../catalogStore";
import { CheckoutBar } from "../components/CheckoutBar";
import { OpenShiftForm } from "../components/OpenShiftForm";
import { ProductGrid } from "../components/ProductGrid";
import { useRegisterStore, type Shift } from "../registerStore";
import { useOfflineMessage } from "../useOfflineMessage";

function Register({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId, location, formatTime } = useWorkspace();
  const catalogQuery = useCatalogQuery(businessId, shift.locationId);
  return (
    <Screen
      title={t("pos.title")}
      subtitle={t("pos.shiftSince", { location: location.name, time: formatTime(shift.openedAt) })}
      offlineMessage={useOfflineMessage()}
      actions={
        <IconButton
          icon="receipt-text-outline"
          label={t("pos.receipts.title")}
          onPress={() => navigation.navigate("ReceiptList")}
        />
      }
    >
      <QueryContent query={catalogQuery} skeleton={<ListSkeleton />}>
        {productsById => (
          <>
            <ProductGrid productsById={productsById} locationId={shift.locationId} />
            <CheckoutBar productsById={productsById} shift={shift} locationName={location.name} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function PosScreen(): ReactElement {
  const { location } = useWorkspace();
  const shift = useStore(useRegisterStore(), state => state.shift);
  return shift?.locationId === location.id ? <Register shift={shift} /> : <OpenShiftForm />;
}
