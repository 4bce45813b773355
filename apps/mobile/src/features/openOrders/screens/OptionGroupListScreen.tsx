import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { describeGroupRule } from "../orderDisplay";
import { useOptionGroupsQuery } from "../queries";

export function OptionGroupListScreen({
  navigation
}: ScreenProps<"OptionGroupList">): ReactElement {
  const { t } = useTranslation();
  const query = useOptionGroupsQuery();
  const addAction = {
    label: t("openOrders.options.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewOptionGroup")
  };
  return (
    <Screen
      title={t("openOrders.options.title")}
      isGrouped
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <QueryContent query={query}>
        {groups =>
          groups.length === 0 ? (
            <EmptyState
              icon="tune-variant"
              tone="orange"
              title={t("openOrders.options.emptyTitle")}
              message={t("openOrders.options.emptyMessage")}
              action={addAction}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <RowGroup>
                {groups.map(group => (
                  <ListRow
                    key={group.id}
                    title={group.name}
                    subtitle={`${describeGroupRule(group)} · ${group.options.map(option => option.name).join(", ")}`}
                    leading={<IconTile icon="tune-variant" tone="orange" />}
                    trailing={
                      <Text variant="secondary">
                        {t("openOrders.options.productCount", { count: group.productIds.length })}
                      </Text>
                    }
                    onPress={() => navigation.navigate("EditOptionGroup", { groupId: group.id })}
                  />
                ))}
              </RowGroup>
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
