import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, IconTile, SplitRow, Text, useFeedback } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useHoursFormatter } from "../projectDisplay";
import { useInvoiceTime, type Project, type ProjectFinances } from "../queries";

/** Returns false for an internal project, whose time nobody pays for. */
export function hasUnbilledTime(project: Project, finances: ProjectFinances): boolean {
  const isInternal = project.contactId === null && finances.billingRate === null;
  return !isInternal && Number(finances.unbilledHours) > 0;
}

export function UnbilledTimeCard({
  project,
  finances,
  isOnPlainBackground
}: {
  project: Project;
  finances: ProjectFinances;
  isOnPlainBackground?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { device } = useServices();
  const { showErrorToast } = useFeedback();
  const { location, hasPermission, formatMoney } = useWorkspace();
  const hours = useHoursFormatter()(finances.unbilledHours);
  const invoiceTime = useInvoiceTime(project.id);
  const { billingRate } = finances;

  async function createInvoice(): Promise<void> {
    const id = device.generateId();
    await invoiceTime.mutateAsync({ id, locationId: location.id });
    navigation.navigate("Document", { side: "sales", documentId: id });
  }

  return (
    <Card isOutlined={isOnPlainBackground}>
      <SplitRow
        leading={<IconTile icon="timer-outline" tone="amber" />}
        trailing={
          billingRate !== null && (
            <Text variant="rowTitle">{formatMoney(finances.unbilledAmount)}</Text>
          )
        }
      >
        <Text variant="rowTitle">{t("projects.finances.unbilled")}</Text>
        <Text variant="secondary">
          {billingRate === null
            ? hours
            : t("projects.finances.hoursAtRate", { hours, rate: formatMoney(billingRate) })}
        </Text>
      </SplitRow>
      {billingRate === null || project.contactId === null ? (
        <Text variant="secondary">{t("projects.finances.setUpBilling")}</Text>
      ) : (
        hasPermission("sales.manage") && (
          <Button
            label={t("projects.finances.invoiceTime")}
            isLoading={invoiceTime.isPending}
            requiresConnection
            onPress={() => createInvoice().catch(showErrorToast)}
          />
        )
      )}
    </Card>
  );
}
