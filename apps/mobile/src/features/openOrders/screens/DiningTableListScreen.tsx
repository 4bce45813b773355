import { diningTableInputSchema, MAX_COVER_COUNT } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import {
  Banner,
  Button,
  EmptyState,
  Gutter,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Sheet,
  useFeedback
} from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { CountField } from "../components/CountStepper";
import { describeTable, ORDER_KIND_STYLES } from "../orderDisplay";
import { useRemoveTable, useSaveTable, useTableListQuery, type DiningTable } from "../queries";

const DEFAULT_SEAT_COUNT = 4;

interface TableFormProps {
  table: DiningTable;
  /** Absent for a new table. */
  onRemove?(): void;
  onSaved(): void;
}

function TableForm({ table, onRemove, onSaved }: TableFormProps): ReactElement {
  const { t } = useTranslation();
  const saveTable = useSaveTable(table.id);
  const form = useSchemaForm(diningTableInputSchema, {
    ...table,
    locationId: useWorkspace().location.id
  });
  const seatCount = useWatch({ control: form.control, name: "seatCount" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, values =>
    saveTable.mutateAsync(values).then(onSaved)
  );
  return (
    <Gutter>
      <FormTextField control={form.control} name="name" label={t("openOrders.tables.name")} />
      <FormTextField
        control={form.control}
        name="area"
        label={t("openOrders.tables.area")}
        placeholder={t("openOrders.tables.areaPlaceholder")}
        isOptional
      />
      <CountField
        label={t("openOrders.tables.seats")}
        value={seatCount}
        max={MAX_COVER_COUNT}
        onChange={count => form.setValue("seatCount", count)}
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("common.save")}
        requiresConnection
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {onRemove && (
        <Button
          label={t("openOrders.tables.remove")}
          variant="danger"
          requiresConnection
          onPress={onRemove}
        />
      )}
    </Gutter>
  );
}

export function DiningTableListScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { location } = useWorkspace();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const query = useTableListQuery();
  const removeTable = useRemoveTable();
  const [editedTable, setEditedTable] = useState<DiningTable | null>(null);
  const tables = query.data ?? [];
  const isNew = !tables.some(table => table.id === editedTable?.id);
  const addAction = {
    label: t("openOrders.tables.add"),
    requiresConnection: true,
    onPress: () =>
      setEditedTable({
        id: device.generateId(),
        name: t("openOrders.tables.defaultName", { number: tables.length + 1 }),
        area: tables.at(-1)?.area ?? "",
        seatCount: DEFAULT_SEAT_COUNT
      })
  };

  async function confirmRemoval({ id, name }: DiningTable): Promise<void> {
    setEditedTable(null);
    const isConfirmed = await requestConfirmation({
      title: t("openOrders.removeTitle", { name }),
      message: t("openOrders.tables.removeMessage"),
      confirmLabel: t("openOrders.tables.remove"),
      isDestructive: true
    });
    if (isConfirmed) removeTable.mutate(id, { onError: showErrorToast });
  }

  return (
    <Screen
      title={t("openOrders.tables.title")}
      subtitle={location.name}
      isGrouped
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <QueryContent query={query}>
        {() =>
          tables.length === 0 ? (
            <EmptyState
              icon="table-chair"
              title={t("openOrders.tables.emptyTitle")}
              message={t("openOrders.tables.emptyMessage")}
              action={addAction}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <RowGroup>
                {tables.map(table => (
                  <ListRow
                    key={table.id}
                    title={table.name}
                    subtitle={describeTable(table)}
                    leading={<IconTile {...ORDER_KIND_STYLES.table} />}
                    onPress={() => setEditedTable(table)}
                  />
                ))}
              </RowGroup>
            </ScrollContent>
          )
        }
      </QueryContent>
      {editedTable && (
        <Sheet
          title={isNew ? addAction.label : editedTable.name}
          onClose={() => setEditedTable(null)}
        >
          <TableForm
            table={editedTable}
            onRemove={isNew ? undefined : () => confirmRemoval(editedTable)}
            onSaved={() => setEditedTable(null)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
