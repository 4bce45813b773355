import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { ContactLinkCard } from "../components/ContactLinkCard";
import { getPaymentKind } from "../documentDisplay";
import { usePaymentQuery, useReversePayment } from "../paymentQueries";

export function PaymentScreen({ navigation, route }: ScreenProps<"Payment">): ReactElement {
  const { side, paymentId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, formatDay, formatDate, hasPermission } = useWorkspace();
  const query = usePaymentQuery(side, paymentId);
  const reversal = useReversePayment(side, paymentId);
  const runConfirmed = useConfirmedAction();

  function confirmReversal(amount: string): Promise<void> {
    return runConfirmed({
      title: t("documents.payment.reverseTitle", { amount: formatMoney(amount) }),
      message: t("documents.payment.reverseMessage"),
      confirmLabel: t("documents.payment.reverseConfirm"),
      run: reversal.mutateAsync
    });
  }

  return (
    <Screen title={t("documents.payment.title")} isGrouped>
      <QueryContent query={query}>
        {payment => (
          <ScrollContent onRefresh={query.refetch}>
            {payment.reversedAt && (
              <Banner
                tone="amber"
                icon="undo"
                message={t("documents.payment.reversedOn", {
                  date: formatDate(payment.reversedAt)
                })}
              />
            )}
            <Card>
              <Column gap="xs">
                <Text variant="secondary">
                  {t(`documents.payment.kinds.${getPaymentKind(payment)}`)}
                </Text>
                <Text variant="amount">{formatMoney(payment.amount)}</Text>
              </Column>
              <Column gap="sm">
                <ValueRow label={t("documents.payment.date")} value={formatDay(payment.paidOn)} />
                <ValueRow
                  label={t("documents.payment.method")}
                  value={t(`documents.payment.methods.${payment.method}`)}
                />
                {payment.reference !== "" && (
                  <ValueRow label={t("documents.payment.reference")} value={payment.reference} />
                )}
              </Column>
            </Card>
            <ContactLinkCard record={payment} />
            {payment.allocations.length > 0 && (
              <Section title={t("documents.payment.settles")}>
                <RowGroup>
                  {payment.allocations.map(({ itemId, isSale, number, amount }) => (
                    <ListRow
                      key={itemId}
                      title={number}
                      trailing={<Text>{formatMoney(amount)}</Text>}
                      onPress={() =>
                        isSale
                          ? navigation.push("Receipt", { saleId: itemId })
                          : navigation.push("Document", { side, documentId: itemId })
                      }
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
            {!payment.reversedAt && hasPermission(`${side}.manage`) && (
              <Button
                label={t("documents.payment.reverse")}
                variant="danger"
                isLoading={reversal.isPending}
                requiresConnection
                onPress={() => confirmReversal(payment.amount)}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
