import { RESOURCE_KINDS, resourceInputSchema, type ResourceInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch, type DefaultValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useResourceKind } from "../bookingDisplay";
import { FormRateFields } from "../components/FormRateFields";
import { useResourceQuery, useSaveResource } from "../queries";

interface ResourceFormProps {
  resourceId: string;
  defaultValues: DefaultValues<ResourceInput>;
  isNew?: boolean;
}

function ResourceForm({ resourceId, defaultValues, isNew }: ResourceFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveResource = useSaveResource(resourceId);
  const form = useSchemaForm(resourceInputSchema, defaultValues);
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });
  return (
    <FormScreen
      title={t(`bookings.${kind}.${isNew ? "add" : "edit"}`)}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => saveResource.mutateAsync(values).then(goBack)}
    >
      <Card>
        {isNew && (
          <FormChips
            control={control}
            name="kind"
            options={RESOURCE_KINDS.map(value => ({ value, label: t(`bookings.${value}.basis`) }))}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t("bookings.fields.name")}
          placeholder={t(`bookings.${kind}.namePlaceholder`)}
        />
        <FormTextField
          control={control}
          name="category"
          label={t("bookings.fields.category")}
          placeholder={t(`bookings.${kind}.categoryPlaceholder`)}
          isOptional
        />
      </Card>
      <Card>
        <FormRateFields control={control} label={t(`bookings.${kind}.rate`)} />
      </Card>
      {!isNew && (
        <Card>
          <FormSwitch
            control={control}
            name="isArchived"
            label={t("bookings.archived")}
            hint={t("bookings.fields.archivedHint")}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function NewResourceScreen({ route }: ScreenProps<"NewResource">): ReactElement {
  const { business, location } = useWorkspace();
  const defaultValues = {
    locationId: location.id,
    kind: useResourceKind(route.params?.kind),
    name: "",
    category: "",
    taxRate: business.defaultTaxRate,
    isArchived: false
  };
  return <ResourceForm resourceId={useGeneratedId()} defaultValues={defaultValues} isNew />;
}

export function EditResourceScreen({ route }: ScreenProps<"EditResource">): ReactElement {
  const query = useResourceQuery(route.params.resourceId);
  return (
    <QueryScreen title={useTranslation().t("bookings.resourceTitle")} query={query}>
      {resource => <ResourceForm resourceId={resource.id} defaultValues={resource} />}
    </QueryScreen>
  );
}
