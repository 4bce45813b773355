import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useQueuedSales } from "../saleQueue";

/** Leads to the Sync screen while any sale is on this device. It needs no selected business. */
export function SyncLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useQueuedSales().length;
  if (count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        title={t("pos.sync.title")}
        subtitle={t("pos.unsyncedSales", { count })}
        leading={<IconTile icon="cloud-upload-outline" tone="amber" />}
        onPress={() => navigation.navigate("Sync")}
      />
    </RowGroup>
  );
}
