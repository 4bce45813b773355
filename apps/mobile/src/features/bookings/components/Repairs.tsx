import { maintenanceInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import {
  Banner,
  Button,
  Gutter,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  Sheet,
  StatusBadge
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useGeneratedId, useIsOnline } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { TASK_STATUS_STYLES } from "../../projects/projectDisplay";
import {
  useRepairListQuery,
  useRequestMaintenance,
  type MaintenanceRequest,
  type Resource
} from "../queries";

export function RepairRow({ repair }: { repair: MaintenanceRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate, hasPermission } = useWorkspace();
  const openTask = (): void => navigation.navigate("Task", { taskId: repair.id });
  return (
    <ListRow
      title={repair.title}
      subtitle={t("bookings.repairs.reportedOn", { date: formatDate(repair.createdAt) })}
      leading={<IconTile icon="wrench-outline" tone="orange" />}
      trailing={
        <StatusBadge
          label={t(`projects.tasks.statuses.${repair.status}`)}
          tone={TASK_STATUS_STYLES[repair.status].tone}
        />
      }
      onPress={hasPermission("projects.manage") ? openTask : undefined}
    />
  );
}

function RepairForm({
  resourceId,
  onSaved
}: {
  resourceId: string;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const requestMaintenance = useRequestMaintenance(resourceId);
  const form = useSchemaForm(maintenanceInputSchema, {
    id: useGeneratedId(),
    title: "",
    description: ""
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, values =>
    requestMaintenance.mutateAsync(values).then(onSaved)
  );
  return (
    <Gutter>
      <FormTextField control={form.control} name="title" label={t("bookings.repairs.problem")} />
      <FormTextField
        control={form.control}
        name="description"
        label={t("bookings.repairs.details")}
        multiline
        isOptional
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("bookings.repairs.submit")}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function RepairSection({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation();
  const canReport = useWorkspace().hasPermission("projects.manage");
  const isOnline = useIsOnline();
  const { id: resourceId, locationId } = resource;
  const repairs = useRepairListQuery({ locationId, resourceId, status: "open" }).data;
  const [isReporting, setIsReporting] = useState(false);
  const closeSheet = (): void => setIsReporting(false);
  return (
    <Section title={t("bookings.repairs.title")}>
      <RowGroup>
        {repairs?.map(repair => (
          <RepairRow key={repair.id} repair={repair} />
        ))}
        <ListRow
          title={t("bookings.repairs.report")}
          titleTone="green"
          subtitle={canReport ? undefined : t("bookings.repairs.needsProjects")}
          leading={<IconTile icon="plus" tone="green" />}
          trailing={null}
          disabled={!isOnline}
          onPress={canReport ? () => setIsReporting(true) : undefined}
        />
      </RowGroup>
      {isReporting && (
        <Sheet title={t("bookings.repairs.report")} onClose={closeSheet}>
          <RepairForm resourceId={resourceId} onSaved={closeSheet} />
        </Sheet>
      )}
    </Section>
  );
}
