import { sumDecimals } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ACCOUNT_ICON_STYLES, getAccountName } from "../accountDisplay";
import { RecordMoneyButton } from "../components/RecordMoneyButton";
import { useAccountBalancesQuery } from "../queries";

export function AccountListScreen({ navigation }: ScreenProps<"AccountList">): ReactElement {
  const { t } = useTranslation();
  const { member, formatMoney } = useWorkspace();
  const query = useAccountBalancesQuery();
  return (
    <Screen
      title={t("accounts.title")}
      isGrouped
      actions={
        <IconButton
          icon="plus"
          label={t("accounts.add")}
          requiresConnection
          onPress={() => navigation.navigate("NewAccount")}
        />
      }
    >
      <QueryContent query={query}>
        {accounts => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <Card>
                <Column gap="xs">
                  <Text variant="secondary">{t("accounts.total")}</Text>
                  <Text variant="amount">
                    {formatMoney(sumDecimals(accounts.map(account => account.balance)))}
                  </Text>
                </Column>
              </Card>
              <Section title={t("accounts.listSection")}>
                <RowGroup>
                  {accounts.map(account => (
                    <ListRow
                      key={account.key}
                      title={getAccountName(member, account)}
                      subtitle={t(`accounts.types.${account.type}`)}
                      leading={<IconTile {...ACCOUNT_ICON_STYLES[account.type]} />}
                      trailing={<Text variant="rowTitle">{formatMoney(account.balance)}</Text>}
                      onPress={() =>
                        navigation.navigate("AccountDetail", { accountKey: account.key })
                      }
                    />
                  ))}
                </RowGroup>
              </Section>
            </ScrollContent>
            <RecordMoneyButton />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
