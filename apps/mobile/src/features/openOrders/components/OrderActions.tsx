import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Gutter,
  IconButton,
  IconTile,
  ListRow,
  ListSkeleton,
  QueryContent,
  Sheet,
  Text,
  useFeedback
} from "../../../components/ui";
import { useAppRuntime } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { usePrintout } from "../../pos/usePrintout";
import { buildBillContent } from "../billContent";
import { describeTable, ORDER_KIND_STYLES } from "../orderDisplay";
import { useFloorQuery, useSaveSeating, type OpenOrder } from "../queries";
import { SeatingSheet } from "./SeatingSheet";

function MoveSheet({ order, onClose }: { order: OpenOrder; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const query = useFloorQuery();
  const saveSeating = useSaveSeating(order.id);
  const freeTables = query.data?.tables.filter(
    table => !query.data.orders.some(({ tableId }) => tableId === table.id)
  );
  return (
    <Sheet title={t("openOrders.order.move")} onClose={onClose}>
      <QueryContent query={{ ...query, data: freeTables }} skeleton={<ListSkeleton />}>
        {tables =>
          tables.length === 0 ? (
            <Gutter>
              <Text color="textSecondary">{t("openOrders.order.noFreeTable")}</Text>
            </Gutter>
          ) : (
            tables.map(table => (
              <ListRow
                key={table.id}
                title={table.name}
                subtitle={describeTable(table)}
                leading={<IconTile {...ORDER_KIND_STYLES.table} />}
                disabled={saveSeating.isPending}
                onPress={() =>
                  saveSeating.mutate(
                    { kind: "table", tableId: table.id, coverCount: order.coverCount },
                    { onSuccess: onClose, onError: showErrorToast }
                  )
                }
              />
            ))
          )
        }
      </QueryContent>
    </Sheet>
  );
}

export function OrderActions({ order }: { order: OpenOrder }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { clock } = useAppRuntime();
  const { printContent } = usePrintout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sheet, setSheet] = useState<"move" | "details" | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <IconButton icon="dots-vertical" label={t("pos.menu")} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionSheet
          title={order.name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            order.items.length > 0 && {
              label: t("openOrders.bill.print"),
              icon: "printer-outline",
              tone: "violet",
              onPress: () => printContent(buildBillContent(order, workspace, clock.getNow()))
            },
            {
              label: t("openOrders.order.move"),
              icon: "swap-horizontal",
              tone: "blue",
              requiresConnection: true,
              onPress: () => setSheet("move")
            },
            {
              label: t(
                order.tableId ? "openOrders.order.changeCovers" : "openOrders.order.changeDetails"
              ),
              icon: "account-multiple-outline",
              requiresConnection: true,
              onPress: () => setSheet("details")
            }
          ]}
        />
      )}
      {sheet === "move" && <MoveSheet order={order} onClose={closeSheet} />}
      {sheet === "details" && (
        <SeatingSheet values={order} onSaved={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
