import { FULFILMENT_METHODS, hasPermission } from "@tradehall/shared";
import { useEffect, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormChips, FormDecimalField, FormSelect, FormTextField } from "../../../components/form";
import { Card, Column, Section, Text } from "../../../components/ui";
import type { Member } from "../../business/queries";
import { getDefaultMatch, type CheckoutValues } from "../checkoutForm";
import type { CartPreview } from "../queries";
import { MatchField } from "./MatchField";

interface SectionProps {
  form: UseFormReturn<CheckoutValues>;
  preview: CartPreview;
}

export function FulfilmentSection({
  form: { control },
  preview
}: Pick<SectionProps, "form"> & { preview: Pick<CartPreview, "collectionPoints"> }): ReactElement {
  const { t } = useTranslation();
  const method = useWatch({ control, name: "fulfilmentMethod" });
  return (
    <Section title={t("orders.checkout.fulfilment")}>
      <Card>
        <FormChips
          control={control}
          name="fulfilmentMethod"
          options={FULFILMENT_METHODS.map(value => ({
            value,
            label: t(`orders.methods.${value}`)
          }))}
        />
        {method === "delivery" ? (
          <FormTextField
            control={control}
            name="deliveryAddress"
            label={t("orders.addresses.delivery")}
            autoComplete="street-address"
            multiline
          />
        ) : (
          <FormSelect
            control={control}
            name="collectionPointId"
            label={t("orders.addresses.collection")}
            options={preview.collectionPoints.map(({ id, name, address }) => ({
              value: id,
              label: name,
              description: address
            }))}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t("orders.checkout.note")}
          isOptional
          multiline
        />
      </Card>
    </Section>
  );
}

/** Ties each line to one of the buyer's own products. `preview` must be the member's. */
export function MatchSection({
  form,
  preview,
  member
}: SectionProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const matches = useWatch({ control: form.control, name: "matches" });

  useEffect(() => {
    const defaults = preview.lines.map(line => [line.listing.id, getDefaultMatch(line, member)]);
    form.setValue("matches", { ...Object.fromEntries(defaults), ...form.getValues("matches") });
  }, [form, preview, member]);

  return (
    <Section title={t("orders.match.title")}>
      <Card>
        <Text variant="secondary">{t("orders.match.message")}</Text>
        {preview.lines.map(({ listing: { id, title } }) => (
          <Column key={id} gap="sm">
            <MatchField
              businessId={member.business.id}
              label={title}
              canCreate={hasPermission(member, "products.manage")}
              value={matches[id]?.product ?? null}
              onChange={product =>
                form.setValue(`matches.${id}`, {
                  product,
                  unitsPerPack: (product && matches[id]?.unitsPerPack) ?? "1"
                })
              }
            />
            {matches[id]?.product && (
              <FormDecimalField
                control={form.control}
                name={`matches.${id}.unitsPerPack`}
                label={t("orders.match.unitsPerPack")}
                aria-label={t("orders.match.unitsPerPackNamed", { title })}
              />
            )}
          </Column>
        ))}
      </Card>
    </Section>
  );
}
