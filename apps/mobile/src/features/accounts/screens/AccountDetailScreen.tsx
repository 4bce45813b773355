import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Column,
  EmptyState,
  Gutter,
  IconButton,
  IconTile,
  PagedList,
  Row,
  Screen,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ACCOUNT_ICON_STYLES, getAccountName } from "../accountDisplay";
import { RecordMoneyButton } from "../components/RecordMoneyButton";
import { RenameAccountSheet } from "../components/RenameAccountSheet";
import { TransactionRow } from "../components/TransactionRow";
import { useAccountBalancesQuery, useAccountTransactionsQuery } from "../queries";

export function AccountDetailScreen({
  navigation,
  route
}: ScreenProps<"AccountDetail">): ReactElement {
  const { accountKey } = route.params;
  const { t } = useTranslation();
  const { member, formatMoney } = useWorkspace();
  const account = useAccountBalancesQuery().data?.find(({ key }) => key === accountKey);
  const query = useAccountTransactionsQuery(accountKey);
  const [isRenaming, setIsRenaming] = useState(false);
  const name = account ? getAccountName(member, account) : t("accounts.account");
  const openingAction = {
    label: t("accounts.movements.openingBalance.title"),
    variant: "tonal",
    requiresConnection: true,
    onPress: () => navigation.navigate("MoveMoney", { kind: "openingBalance", accountKey })
  } as const;

  return (
    <Screen
      title={name}
      actions={
        account && (
          <IconButton
            icon="pencil-outline"
            label={t("accounts.rename")}
            requiresConnection
            onPress={() => setIsRenaming(true)}
          />
        )
      }
    >
      {account && (
        <Gutter>
          <Row gap="lg">
            <IconTile {...ACCOUNT_ICON_STYLES[account.type]} size={52} />
            <Column isFlexible>
              <Text variant="secondary">{t("accounts.balance")}</Text>
              <Text variant="amount">{formatMoney(account.balance)}</Text>
            </Column>
          </Row>
          <Text variant="label" role="heading">
            {t("accounts.transactions")}
          </Text>
        </Gutter>
      )}
      <Column isFlexible>
        <PagedList
          query={query}
          renderItem={transaction => <TransactionRow transaction={transaction} />}
          emptyState={
            <EmptyState
              icon="swap-horizontal"
              tone="blue"
              title={t("accounts.emptyTitle")}
              message={t("accounts.emptyMessage")}
              action={openingAction}
            />
          }
        />
      </Column>
      {account && <RecordMoneyButton accountKey={accountKey} />}
      {isRenaming && (
        <RenameAccountSheet
          accountKey={accountKey}
          name={name}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
