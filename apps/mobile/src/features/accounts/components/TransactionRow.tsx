import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Text, useFeedback } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { MOVEMENT_ICON_STYLES } from "../accountDisplay";
import { useReverseMovement, type AccountTransaction } from "../queries";

const NAMED_SOURCE_KINDS = [
  "sale",
  "refund",
  "cashMovement",
  "shiftClose",
  "expense",
  "payment",
  "wagesPayment"
] as const;

export function TransactionRow({ transaction }: { transaction: AccountTransaction }): ReactElement {
  const {
    sourceKind,
    sourceId,
    movementKind,
    paymentSide,
    description,
    amount,
    occurredAt,
    isReversed
  } = transaction;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDate } = useWorkspace();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const reverseMovement = useReverseMovement();
  const isIncoming = new Big(amount).gt(0);
  const source = NAMED_SOURCE_KINDS.find(kind => sourceKind.startsWith(kind)) ?? "other";
  const name = t(
    movementKind ? `accounts.movements.${movementKind}.title` : `accounts.sources.${source}`
  );

  async function confirmReversal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("accounts.reverseTitle", { amount: formatMoney(new Big(amount).abs()) }),
      message: t("accounts.reverseMessage", { name }),
      confirmLabel: t("accounts.reverse"),
      isDestructive: true
    });
    if (isConfirmed) reverseMovement.mutate(sourceId, { onError: showErrorToast });
  }

  function getPressHandler(): (() => void) | undefined {
    if (movementKind) return isReversed ? undefined : confirmReversal;
    if (paymentSide)
      return () => navigation.navigate("Payment", { side: paymentSide, paymentId: sourceId });
    if (source === "sale") return () => navigation.navigate("Receipt", { saleId: sourceId });
    if (source === "expense")
      return () => navigation.navigate("ExpenseDetail", { expenseId: sourceId });
    return undefined;
  }

  const directionTile = isIncoming ? (
    <IconTile icon="arrow-bottom-left" tone="green" />
  ) : (
    <IconTile icon="arrow-top-right" tone="orange" />
  );
  return (
    <ListRow
      title={sourceKind.endsWith("Reversal") ? t("accounts.reversalOf", { name }) : name}
      subtitle={[formatDate(occurredAt), description].filter(Boolean).join(" · ")}
      leading={movementKind ? <IconTile {...MOVEMENT_ICON_STYLES[movementKind]} /> : directionTile}
      trailing={
        <Text variant="rowTitle" tone={isIncoming ? "green" : undefined}>
          {(isIncoming ? "+" : "") + formatMoney(amount)}
        </Text>
      }
      onPress={getPressHandler()}
    />
  );
}
