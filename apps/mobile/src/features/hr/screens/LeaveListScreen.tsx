import { countCalendarDays } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Chips,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { LeaveBadge } from "../components/LeaveBadge";
import { useLeaveListQuery, type LeaveRequest, type LeaveScope } from "../leaveQueries";
import { useHrFormatters } from "../useHrFormatters";

const SCOPES: LeaveScope[] = ["own", "requested", "team"];

export function LeaveListScreen({ navigation, route }: ScreenProps<"LeaveList">): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useHrFormatters();
  const canManage = useWorkspace().hasPermission("hr.manage");
  const scope = SCOPES.find(value => canManage && value === route.params?.scope) ?? "own";
  const query = useLeaveListQuery(scope);
  const isOwn = scope === "own";
  const addAction = {
    label: t("hr.leave.request"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewLeave")
  };

  function renderLeave(leave: LeaveRequest): ReactElement {
    const details = [
      isOwn ? t("hr.leave.dayCount", { count: countCalendarDays(leave) }) : formatPeriod(leave),
      t(leave.isPaid ? "hr.leave.paid" : "hr.leave.unpaid")
    ];
    return (
      <ListRow
        title={isOwn ? formatPeriod(leave) : leave.name}
        subtitle={details.join(" · ")}
        leading={
          isOwn ? (
            <IconTile icon="beach" tone="amber" />
          ) : (
            <Avatar name={leave.name} url={leave.avatarUrl} />
          )
        }
        trailing={<LeaveBadge status={leave.status} />}
        onPress={() => navigation.navigate("LeaveDetail", { leaveId: leave.id })}
      />
    );
  }

  return (
    <Screen title={t("hr.leave.title")} actions={<IconButton icon="plus" {...addAction} />}>
      {canManage && (
        <Chips
          value={scope}
          onChange={value => navigation.setParams({ scope: value })}
          options={SCOPES.map(value => ({ value, label: t(`hr.leave.scopes.${value}.label`) }))}
        />
      )}
      <PagedList
        query={query}
        renderItem={renderLeave}
        emptyState={
          <EmptyState
            icon="beach"
            tone="amber"
            title={t(`hr.leave.scopes.${scope}.emptyTitle`)}
            message={t(`hr.leave.scopes.${scope}.emptyMessage`)}
            action={isOwn && addAction}
          />
        }
      />
    </Screen>
  );
}
