import { splitEqually } from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, Gutter, ListRow, Sheet, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { Payment } from "../../pos/payment";

const SHARE_METHODS = ["cash", "card"] as const;

interface EqualSharesSheetProps {
  total: string;
  shareCount: number;
  isBusy: boolean;
  onPay(payment: Payment): void;
  onClose(): void;
}

/** The shares are the tenders of one sale, so they add up to the bill exactly. */
export function EqualSharesSheet({
  total,
  shareCount,
  isBusy,
  onPay,
  onClose
}: EqualSharesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const [methods, setMethods] = useState<Record<number, (typeof SHARE_METHODS)[number]>>({});
  const shares = splitEqually(total, shareCount, business.currency).filter(amount =>
    new Big(amount).gt(0)
  );
  const tenders = shares.flatMap((amount, index) =>
    methods[index] ? { method: methods[index], amount } : []
  );
  return (
    <Sheet
      title={t("openOrders.bill.sharesTitle", { amount: formatMoney(total), count: shareCount })}
      onClose={onClose}
    >
      {shares.map((amount, index) => (
        <ListRow
          key={index}
          title={formatMoney(amount)}
          subtitle={t("openOrders.bill.guest", { number: index + 1 })}
          trailing={
            <Chips
              layout="inline"
              value={methods[index]}
              onChange={method =>
                method && setMethods(previous => ({ ...previous, [index]: method }))
              }
              options={SHARE_METHODS.map(value => ({ value, label: t(`pos.methods.${value}`) }))}
            />
          }
        />
      ))}
      <Gutter>
        <Text variant="secondary">{t("openOrders.bill.sharesHint")}</Text>
        <Button
          label={t("openOrders.bill.confirmShares")}
          requiresConnection
          isDisabled={tenders.length < shares.length}
          isLoading={isBusy}
          onPress={() => onPay({ tenders, cashReceived: null })}
        />
      </Gutter>
    </Sheet>
  );
}
