import { hasPermission, LISTING_CATEGORIES, REQUEST_OPEN_DAY_COUNT } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormScreen,
  FormSelect,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, Chips, Section, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useGeneratedId } from "../../../services/appRuntime";
import { useMembershipsQuery, type Member } from "../../business/queries";
import { useWorkspaceQuery } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { RequestLineFields } from "../components/RequestLineFields";
import { useRequestMutation } from "../queries";
import { EMPTY_REQUEST_LINE, requestFormSchema, type RequestValues } from "../requestForm";

/** `members` are the memberships that the user may buy for. */
function RequestForm({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { toCalendarDay } = useFormatters();
  const { mutateAsync } = useRequestMutation();
  const selectedId = useWorkspaceQuery().data?.businessId;
  const form = useSchemaForm(requestFormSchema, {
    id: useGeneratedId(),
    buyerBusinessId:
      members.find(({ business }) => business.id === selectedId)?.business.id ?? null,
    title: "",
    details: "",
    area: "",
    neededBy: null,
    lines: [EMPTY_REQUEST_LINE]
  });
  const { control } = form;
  const buyerBusinessId = useWatch({ control, name: "buyerBusinessId" });

  function selectBuyer(businessId: string | null): void {
    if (businessId === buyerBusinessId) return;
    form.setValue("buyerBusinessId", businessId);
    form
      .getValues("lines")
      .forEach((_line, index) => form.setValue(`lines.${index}.product`, null));
  }

  async function postRequest(values: RequestValues): Promise<void> {
    const lines = values.lines.map(({ product, ...line }) => ({
      ...line,
      productId: product?.id ?? null
    }));
    await mutateAsync(api => api.post("/sourcing-requests", { body: { ...values, lines } }));
    navigation.replace("SourcingRequest", { requestId: values.id });
  }

  return (
    <FormScreen
      title={t("sourcing.form.title")}
      form={form}
      submitLabel={t("sourcing.form.submit")}
      onSubmit={postRequest}
    >
      {members.length > 0 && (
        <Section title={t("sourcing.form.buyer")}>
          <Card>
            <Chips<string | null>
              layout="inline"
              options={[
                ...members.map(({ business }) => ({ value: business.id, label: business.name })),
                { value: null, label: t("orders.checkout.myself") }
              ]}
              value={buyerBusinessId}
              onChange={selectBuyer}
            />
          </Card>
        </Section>
      )}
      <Card>
        <FormTextField control={control} name="title" label={t("sourcing.form.name")} />
        <FormSelect
          control={control}
          name="category"
          label={t("marketplace.form.category")}
          options={LISTING_CATEGORIES.map(value => ({
            value,
            label: t(`marketplace.categories.${value}`)
          }))}
        />
        <FormTextField
          control={control}
          name="details"
          label={t("sourcing.form.details")}
          isOptional
          multiline
        />
      </Card>
      <RequestLineFields form={form} />
      <Card>
        <FormTextField
          control={control}
          name="area"
          label={t("sourcing.request.area")}
          hint={t("sourcing.form.areaHint")}
          isOptional
        />
        <FormDateField
          control={control}
          name="neededBy"
          label={t("sourcing.request.neededBy")}
          minDate={toCalendarDay(new Date())}
          isOptional
        />
      </Card>
      <Text variant="secondary" align="center">
        {t("sourcing.form.hint", { dayCount: REQUEST_OPEN_DAY_COUNT })}
      </Text>
    </FormScreen>
  );
}

export function NewRequestScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("sourcing.form.title")} query={useMembershipsQuery()}>
      {members => (
        <RequestForm
          members={members.filter(member => hasPermission(member, "purchases.manage"))}
        />
      )}
    </QueryScreen>
  );
}
