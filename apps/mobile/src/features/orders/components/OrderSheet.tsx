import { orderNoteSchema, ratingInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Banner, Button, Gutter, Icon, Row, Sheet, Text, Touchable } from "../../../components/ui";
import type { ApiClient } from "../../../services/api/types";
import { spacing } from "../../../styles/theme";
import { STAR_COUNTS } from "../../marketplace/components/Stars";
import { useTradeMutation, type OrderDetail } from "../queries";
import type { OrderSheetName } from "../useOrderSteps";

interface OrderFormProps {
  order: OrderDetail;
  onClose(): void;
}

type NoteSheetName = Exclude<OrderSheetName, "rating">;

function sendNote(
  api: ApiClient,
  name: NoteSheetName,
  { id: orderId, sellerId: businessId }: OrderDetail,
  body: { note: string }
): Promise<OrderDetail> {
  if (name === "cancel")
    return api.post("/market-orders/{orderId}/cancellation", { path: { orderId }, body });
  const url = "/businesses/{businessId}/market-orders/{orderId}";
  const options = { path: { businessId, orderId }, body };
  return name === "ship"
    ? api.post(`${url}/shipment`, options)
    : api.put(`${url}/tracking`, options);
}

function NoteForm({
  name,
  order,
  onClose
}: OrderFormProps & { name: NoteSheetName }): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useTradeMutation<OrderDetail>();
  const form = useSchemaForm(orderNoteSchema, { note: order.trackingNote });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, body =>
    mutateAsync(api => sendNote(api, name, order, body)).then(onClose)
  );
  const labelKey =
    name === "cancel" ? "cancel.reason" : (`tracking.${order.fulfilmentMethod}` as const);
  return (
    <Gutter>
      <Text color="textSecondary">{t(`orders.${name}.message`)}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t(`orders.${labelKey}`)}
        isOptional
        multiline
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t(`orders.${name}.submit`)}
        variant={name === "cancel" ? "danger" : "primary"}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submitForm}
      />
    </Gutter>
  );
}

function RatingForm({ order, onClose }: OrderFormProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useTradeMutation<OrderDetail>();
  const form = useSchemaForm(ratingInputSchema, order.rating ?? { stars: 0, comment: "" });
  const { field } = useController({ control: form.control, name: "stars" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, body =>
    mutateAsync(api =>
      api.put("/market-orders/{orderId}/rating", { path: { orderId: order.id }, body })
    ).then(onClose)
  );
  return (
    <Gutter>
      <Row role="radiogroup" justify="center">
        {STAR_COUNTS.map(count => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === field.value}
            aria-label={t("marketplace.ratings.stars", { count })}
            style={styles.star}
            onPress={() => field.onChange(count)}
          >
            <Icon name={count <= field.value ? "star" : "star-outline"} size={40} tone="amber" />
          </Touchable>
        ))}
      </Row>
      <FormTextField
        control={form.control}
        name="comment"
        label={t("orders.rating.comment")}
        hint={t("orders.rating.hint", { name: order.buyerName })}
        isOptional
        multiline
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("orders.rating.submit")}
        isLoading={isSubmitting}
        isDisabled={field.value === 0}
        requiresConnection
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function OrderSheet({
  name,
  ...props
}: OrderFormProps & { name: OrderSheetName }): ReactElement {
  const { t } = useTranslation();
  const { number, sellerName } = props.order;
  return (
    <Sheet title={t(`orders.${name}.title`, { number, sellerName })} onClose={props.onClose}>
      {name === "rating" ? <RatingForm {...props} /> : <NoteForm name={name} {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ star: { padding: spacing.xs } });
