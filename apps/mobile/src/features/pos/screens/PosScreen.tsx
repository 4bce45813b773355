import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  QueryContent,
  Screen,
  ScreenFooter
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { getOpenLocations, useSelectWorkspace, useWorkspace } from "../../business/workspace";
import { useCatalogQuery } from "../catalogStore";
import { CheckoutBar } from "../components/CheckoutBar";
import { OpenShiftForm } from "../components/OpenShiftForm";
import { ProductGrid } from "../components/ProductGrid";
import { useOpenShift, type Shift } from "../registerStore";
import { useCheckout } from "../useCheckout";
import { useOfflineMessage } from "../useOfflineMessage";

function RegisterMenu({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="receipt-text-outline"
        label={t("pos.receipts.title")}
        onPress={() => navigation.navigate("ReceiptList")}
      />
      <IconButton icon="dots-vertical" label={t("pos.menu")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={t("pos.title")}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: t("pos.shift.current"),
              hint: t("pos.shift.currentHint"),
              icon: "cash-clock",
              onPress: () => navigation.navigate("Shift", { shiftId })
            },
            {
              label: t("pos.sync.title"),
              hint: t("pos.sync.hint"),
              icon: "cloud-sync-outline",
              tone: "blue",
              onPress: () => navigation.navigate("Sync")
            },
            {
              label: t("pos.shifts.close"),
              icon: "lock-outline",
              tone: "amber",
              requiresConnection: true,
              onPress: () => navigation.navigate("CloseShift", { shiftId })
            }
          ]}
        />
      )}
    </>
  );
}

function Register({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { businessId, location, formatTime } = useWorkspace();
  const catalogQuery = useCatalogQuery(businessId, shift.locationId);
  const checkout = useCheckout(shift, location.name);
  return (
    <Screen
      title={t("pos.title")}
      subtitle={t("pos.shiftSince", { location: location.name, time: formatTime(shift.openedAt) })}
      offlineMessage={useOfflineMessage()}
      actions={<RegisterMenu shiftId={shift.id} />}
    >
      <QueryContent query={catalogQuery} skeleton={<ListSkeleton />}>
        {productsById => (
          <>
            <ProductGrid
              productsById={productsById}
              locationId={shift.locationId}
              isCharging={checkout.isBusy || checkout.chargedCart !== null}
            />
            <CheckoutBar productsById={productsById} checkout={checkout} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function OtherLocationNotice({
  shift,
  shiftLocationName
}: {
  shift: Shift;
  shiftLocationName: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId, location } = useWorkspace();
  const selectWorkspace = useSelectWorkspace();
  return (
    <Screen title={t("pos.title")} subtitle={location.name} offlineMessage={useOfflineMessage()}>
      <EmptyState
        icon="map-marker-alert-outline"
        tone="amber"
        title={t("pos.shift.elsewhereTitle", { location: shiftLocationName })}
        message={t("pos.shift.elsewhereMessage", { location: location.name })}
        action={{
          label: t("pos.shift.continueAt", { location: shiftLocationName }),
          variant: "tonal",
          onPress: () => selectWorkspace({ businessId, locationId: shift.locationId })
        }}
      />
      <ScreenFooter>
        <Button
          label={t("pos.shifts.close")}
          requiresConnection
          onPress={() => navigation.navigate("CloseShift", { shiftId: shift.id })}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function PosScreen(): ReactElement {
  const { member, location } = useWorkspace();
  const shift = useOpenShift();
  // A shift at a location that the member has lost is left for a manager to count.
  const shiftLocation = getOpenLocations(member).find(({ id }) => id === shift?.locationId);
  if (!shift || !shiftLocation) return <OpenShiftForm />;
  if (shiftLocation.id === location.id) return <Register shift={shift} />;
  return <OtherLocationNotice shift={shift} shiftLocationName={shiftLocation.name} />;
}
