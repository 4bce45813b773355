import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  Column,
  IconTile,
  QueryContent,
  RemoteImage,
  Row,
  Screen,
  ScrollContent,
  Section,
  StatusBadge,
  Text,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { getAccountName } from "../../accounts/accountDisplay";
import { useMoneyAccountsQuery } from "../../accounts/queries";
import { useWorkspace } from "../../business/workspace";
import { CATEGORY_ICON_STYLES } from "../categoryIcons";
import { useExpenseQuery, useReverseExpense, type Expense } from "../queries";

function ExpenseDetails({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation();
  const { member, formatMoney, formatDay } = useWorkspace();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const reverseExpense = useReverseExpense(expense.id);
  const account = useMoneyAccountsQuery().data?.find(({ key }) => key === expense.accountKey);
  const amount = formatMoney(expense.amount);
  const categoryName = t(`expenses.categories.${expense.category}`);

  async function confirmReversal(): Promise<void> {
    const confirmation = {
      title: t("expenses.reverseTitle", { amount }),
      message: t("expenses.reverseMessage"),
      confirmLabel: t("accounts.reverse"),
      isDestructive: true
    };
    if (await requestConfirmation(confirmation))
      reverseExpense.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      <Card>
        <Row gap="lg">
          <IconTile {...CATEGORY_ICON_STYLES[expense.category]} size={52} />
          <Column isFlexible align="flex-start">
            <Text variant="secondary">{expense.description || categoryName}</Text>
            <Text variant="amount">{amount}</Text>
            {expense.isReversed && <StatusBadge label={t("expenses.reversed")} tone="red" />}
          </Column>
        </Row>
      </Card>
      <Section title={t("expenses.details")}>
        <Card>
          <ValueRow label={t("expenses.category")} value={categoryName} />
          <ValueRow label={t("expenses.date")} value={formatDay(expense.date)} />
          {new Big(expense.tax).gt(0) && (
            <ValueRow label={t("expenses.tax")} value={formatMoney(expense.tax)} />
          )}
          {account && (
            <ValueRow label={t("expenses.paidFrom")} value={getAccountName(member, account)} />
          )}
          <ValueRow
            label={t("expenses.location")}
            value={member.locations.find(({ id }) => id === expense.locationId)?.name ?? ""}
          />
          <ValueRow label={t("expenses.recordedBy")} value={expense.recorderName} />
        </Card>
      </Section>
      {expense.receiptUrl && (
        <Section title={t("expenses.receipt")}>
          <Card>
            <RemoteImage
              url={expense.receiptUrl}
              accessibilityLabel={t("expenses.receipt")}
              contentFit="contain"
              style={styles.receipt}
            />
          </Card>
        </Section>
      )}
      {!expense.isReversed && (
        <Button
          label={t("expenses.reverse")}
          variant="danger"
          isLoading={reverseExpense.isPending}
          requiresConnection
          onPress={confirmReversal}
        />
      )}
    </>
  );
}

export function ExpenseDetailScreen({ route }: ScreenProps<"ExpenseDetail">): ReactElement {
  const { t } = useTranslation();
  const query = useExpenseQuery(route.params.expenseId);
  return (
    <Screen title={t("expenses.detailTitle")} isGrouped>
      <QueryContent query={query}>
        {expense => (
          <ScrollContent onRefresh={query.refetch}>
            <ExpenseDetails expense={expense} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ receipt: { aspectRatio: 3 / 4 } });
