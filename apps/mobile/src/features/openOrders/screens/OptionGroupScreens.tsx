import { MAX_OPTION_COUNT, optionGroupInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import {
  Button,
  Card,
  Column,
  NotFoundState,
  QueryContent,
  ReorderableCard,
  Row,
  Screen,
  useFeedback
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { MenuItemsField } from "../components/MenuItemsField";
import {
  useOptionGroupsQuery,
  useRemoveOptionGroup,
  useSaveOptionGroup,
  type OptionGroup
} from "../queries";

const EMPTY_OPTION = { name: "", priceDelta: "0" };

function OptionGroupForm({ group, isNew }: { group: OptionGroup; isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { business } = useWorkspace();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const saveGroup = useSaveOptionGroup(group.id);
  const removeGroup = useRemoveOptionGroup(group.id);
  const form = useSchemaForm(optionGroupInputSchema, group);
  const { control } = form;
  const options = useFieldArray({ control, name: "options" });
  const optionValues = useWatch({ control, name: "options" });
  const productIds = useWatch({ control, name: "productIds" });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("openOrders.removeTitle", { name: group.name }),
      message: t("openOrders.options.removeMessage"),
      confirmLabel: t("openOrders.options.remove"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    form.reset();
    await removeGroup.mutateAsync().then(goBack, showErrorToast);
  }

  return (
    <FormScreen
      title={isNew ? t("openOrders.options.add") : group.name}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => saveGroup.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("openOrders.options.name")}
          placeholder={t("openOrders.options.namePlaceholder")}
        />
        <MenuItemsField
          productIds={productIds}
          onChange={ids => form.setValue("productIds", ids, { shouldDirty: true })}
        />
        <FormSwitch
          control={control}
          name="isRequired"
          label={t("openOrders.options.isRequired")}
        />
        <FormSwitch
          control={control}
          name="allowsMultiple"
          label={t("openOrders.options.allowsMultiple")}
        />
      </Card>
      {options.fields.map((field, index) => (
        <ReorderableCard
          key={field.id}
          title={optionValues[index]?.name || t("openOrders.options.option")}
          icon="tune-variant"
          index={index}
          itemCount={options.fields.length}
          onMove={options.move}
          onRemove={() =>
            options.fields.length > 1 ? options.remove(index) : options.replace(EMPTY_OPTION)
          }
        >
          <Row gap="md" align="flex-start">
            <Column isFlexible>
              <FormTextField
                control={control}
                name={`options.${index}.name`}
                label={t("openOrders.options.optionName")}
              />
            </Column>
            <Column isFlexible>
              <FormDecimalField
                control={control}
                name={`options.${index}.priceDelta`}
                label={t("openOrders.options.priceDelta")}
                suffix={business.currency}
              />
            </Column>
          </Row>
        </ReorderableCard>
      ))}
      {options.fields.length < MAX_OPTION_COUNT && (
        <Button
          label={t("openOrders.options.addOption")}
          icon="plus"
          variant="tonal"
          onPress={() => options.append(EMPTY_OPTION)}
        />
      )}
      {!isNew && (
        <Button
          label={t("openOrders.options.remove")}
          variant="danger"
          requiresConnection
          isLoading={removeGroup.isPending}
          onPress={confirmRemoval}
        />
      )}
    </FormScreen>
  );
}

export function NewOptionGroupScreen(): ReactElement {
  const group = {
    id: useGeneratedId(),
    name: "",
    isRequired: false,
    allowsMultiple: false,
    options: [EMPTY_OPTION],
    productIds: []
  };
  return <OptionGroupForm group={group} isNew />;
}

export function EditOptionGroupScreen({ route }: ScreenProps<"EditOptionGroup">): ReactElement {
  const { t } = useTranslation();
  const renderFrame = (state: ReactElement): ReactElement => (
    <Screen title={t("openOrders.options.title")}>{state}</Screen>
  );
  return (
    <QueryContent query={useOptionGroupsQuery()} renderFrame={renderFrame}>
      {groups => {
        const group = groups.find(({ id }) => id === route.params.groupId);
        return group ? <OptionGroupForm group={group} /> : renderFrame(<NotFoundState />);
      }}
    </QueryContent>
  );
}
