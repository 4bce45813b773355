import type { RequestScope } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  Chips,
  EmptyState,
  Gutter,
  ListRow,
  NoResultsState,
  PagedList,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspaceQuery } from "../../business/workspace";
import type { DiscoverSectionProps } from "../../discover/sectionProps";
import { joinDetails } from "../../documents/documentDisplay";
import { useRequestListQuery, type RequestSummary } from "../queries";
import { getSourcingBadge } from "../sourcingDisplay";

function RequestRow({ request }: { request: RequestSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay } = useFormatters();
  const { id, title, buyerName, area, neededBy, status, quotationCount } = request;
  const details = [
    joinDetails([buyerName, area]),
    neededBy && t("sourcing.request.neededByDate", { date: formatDay(neededBy) })
  ];
  return (
    <ListRow
      title={title}
      subtitle={details.filter(Boolean).join("\n")}
      leading={<Avatar name={buyerName} size={44} />}
      trailing={
        status === "open" ? (
          <Text variant="secondary">
            {t("sourcing.request.quotationCount", { count: quotationCount })}
          </Text>
        ) : (
          <StatusBadge {...getSourcingBadge(status)} />
        )
      }
      onPress={() => navigation.push("SourcingRequest", { requestId: id })}
    />
  );
}

export function RequestList({
  search,
  onClearSearch,
  initialScope = "open"
}: DiscoverSectionProps & { initialScope?: RequestScope }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [scope, setScope] = useState(initialScope);
  const query = useRequestListQuery(scope, search);
  const canQuote = useWorkspaceQuery().data?.hasPermission("marketplace.sell");
  const scopes: RequestScope[] = canQuote ? ["open", "mine", "quoted"] : ["open", "mine"];
  const postAction = {
    label: t("sourcing.form.title"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewSourcingRequest")
  };
  return (
    <>
      <Chips
        options={scopes.map(value => ({ value, label: t(`sourcing.scopes.${value}.label`) }))}
        value={scope}
        onChange={setScope}
      />
      <PagedList
        query={query}
        header={
          query.data?.length ? (
            <Gutter>
              <Button {...postAction} icon="plus" variant="tonal" />
            </Gutter>
          ) : undefined
        }
        renderItem={request => <RequestRow request={request} />}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={onClearSearch} />
          ) : (
            <EmptyState
              icon="clipboard-search-outline"
              title={t(`sourcing.scopes.${scope}.emptyTitle`)}
              message={t(`sourcing.scopes.${scope}.emptyMessage`)}
              action={
                scope === "quoted"
                  ? { label: t("sourcing.browse"), onPress: () => setScope("open") }
                  : postAction
              }
            />
          )
        }
      />
    </>
  );
}
