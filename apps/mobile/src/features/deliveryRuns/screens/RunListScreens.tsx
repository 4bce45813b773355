import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  StatusBadge
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useRunListQuery, type RunScope } from "../queries";
import { describeProgress, RUN_STATUS_STYLES } from "../runDisplay";

const SCOPES: RunScope[] = ["open", "completed"];

function RunList({ isOwn }: { isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { location, formatDay } = useWorkspace();
  const [scope, setScope] = useState<RunScope>("open");
  const query = useRunListQuery(isOwn, scope);
  const planAction = !isOwn && {
    label: t("deliveryRuns.form.plan"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewDeliveryRun")
  };
  const openEmptyKey = isOwn ? "ownEmpty" : "empty";
  const emptyKey = scope === "completed" ? "completedEmpty" : openEmptyKey;
  return (
    <Screen
      title={t(isOwn ? "deliveryRuns.myTitle" : "deliveryRuns.title")}
      subtitle={isOwn ? undefined : location.name}
      actions={planAction && <IconButton icon="plus" {...planAction} />}
    >
      <Chips
        value={scope}
        onChange={setScope}
        options={SCOPES.map(value => ({ value, label: t(`deliveryRuns.scopes.${value}`) }))}
      />
      <PagedList
        query={query}
        renderItem={run => (
          <ListRow
            title={isOwn ? formatDay(run.date) : run.driverName}
            subtitle={
              isOwn ? describeProgress(run) : `${formatDay(run.date)}\n${describeProgress(run)}`
            }
            leading={<IconTile {...RUN_STATUS_STYLES[run.status]} />}
            trailing={
              <StatusBadge
                label={t(`deliveryRuns.statuses.${run.status}`)}
                tone={RUN_STATUS_STYLES[run.status].tone}
              />
            }
            onPress={() => navigation.navigate("DeliveryRun", { runId: run.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="truck-fast-outline"
            tone="blue"
            title={t(`deliveryRuns.list.${emptyKey}Title`)}
            message={t(`deliveryRuns.list.${emptyKey}Message`)}
            action={scope === "open" && planAction}
          />
        }
      />
    </Screen>
  );
}

export function RunListScreen(): ReactElement {
  return <RunList isOwn={false} />;
}

export function OwnRunListScreen(): ReactElement {
  return <RunList isOwn />;
}
