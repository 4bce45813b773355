import { canDecideLeave, countCalendarDays, listLeaveDays } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  Text,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { LeaveBadge } from "../components/LeaveBadge";
import { ShiftRow } from "../components/ShiftRow";
import { useCancelLeave, useDecideLeave, useLeaveQuery, type LeaveDetail } from "../leaveQueries";
import type { RotaShift } from "../rotaQueries";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";

interface LeaveProps {
  leave: LeaveDetail;
  onRefresh(): unknown;
}

function LeaveCard({ leave }: { leave: LeaveDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useWorkspace();
  const { formatMinutes, formatPeriod } = useHrFormatters();
  const paidDayCount = listLeaveDays(leave).length;
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<LeaveBadge status={leave.status} />}>
          <Text variant="secondary">
            {`${t(leave.isPaid ? "hr.leave.paid" : "hr.leave.unpaid")} · ${t("hr.leave.dayCount", { count: countCalendarDays(leave) })}`}
          </Text>
        </SplitRow>
        <Text variant="tabTitle">{formatPeriod(leave)}</Text>
        {leave.note ? <Text>{leave.note}</Text> : null}
      </Column>
      <Divider />
      {leave.isPaid && (
        <ValueRow
          label={t("hr.leave.paidHours")}
          value={`${paidDayCount} × ${formatMinutes(leave.dailyMinutes)} = ${formatMinutes(paidDayCount * leave.dailyMinutes)}`}
        />
      )}
      <ValueRow label={t("hr.leave.requestedOn")} value={formatDate(leave.createdAt)} />
      {leave.deciderName && (
        <ValueRow
          label={t("hr.leave.decidedBy", { status: t(`hr.leave.statuses.${leave.status}`) })}
          value={leave.deciderName}
        />
      )}
    </Card>
  );
}

function DecisionFooter({ leave, onRefresh }: LeaveProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const { mutate, isPending } = useDecideLeave(leave.id);
  const { name } = leave;
  const count = leave.overlappingShifts.length;

  async function sendDecision(status: "approved" | "rejected"): Promise<void> {
    const confirmation = {
      title: t(`hr.leave.confirm.${status}.title`, { name }),
      message: t(`hr.leave.confirm.${status}.message`, { count }),
      confirmLabel: t(`hr.leave.confirm.${status}.confirm`),
      isDestructive: status === "rejected"
    };
    const needsConfirmation = status === "rejected" || count > 0;
    if (needsConfirmation && !(await requestConfirmation(confirmation))) return;
    mutate(
      { status, acceptsShiftOverlap: count > 0 },
      {
        onError(error) {
          showErrorToast(error);
          onRefresh();
        }
      }
    );
  }

  const buttonProps = { isFlexible: true, isDisabled: isPending, requiresConnection: true };
  return (
    <ScreenFooter>
      <Row gap="sm">
        <Button
          {...buttonProps}
          label={t("hr.leave.reject")}
          variant="danger"
          onPress={() => sendDecision("rejected")}
        />
        <Button
          {...buttonProps}
          label={t("hr.leave.approve")}
          onPress={() => sendDecision("approved")}
        />
      </Row>
    </ScreenFooter>
  );
}

function LeaveContent({ leave, onRefresh }: LeaveProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { member, hasPermission } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const today = useToday();
  const runConfirmedAction = useConfirmedAction();
  const cancelLeave = useCancelLeave(leave.id);
  const { status, overlappingShifts } = leave;
  const canManage = hasPermission("hr.manage");
  const canCancel =
    status === "requested"
      ? leave.membershipId === member.membershipId
      : status === "approved" && (canManage || leave.startDate > today);

  function confirmCancellation(): Promise<void> {
    return runConfirmedAction({
      title: t("hr.leave.cancelTitle", { period: formatPeriod(leave) }),
      message: t("hr.leave.cancelMessage"),
      confirmLabel: t("hr.leave.cancelConfirm"),
      run: () => cancelLeave.mutateAsync()
    });
  }

  function openShift({ id, locationId, date }: RotaShift): void {
    navigation.navigate("RotaShift", { shiftId: id, locationId, date });
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <LeaveCard leave={leave} />
        {overlappingShifts.length > 0 && (
          <Section title={t("hr.rota.title")}>
            <Banner
              tone="amber"
              message={t("hr.leave.overlap", { count: overlappingShifts.length })}
            />
            <RowGroup>
              {overlappingShifts.map(shift => (
                <ShiftRow
                  key={shift.id}
                  shift={shift}
                  onPress={canManage ? () => openShift(shift) : undefined}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {canCancel && (
          <Button
            label={t("hr.leave.cancel")}
            variant="danger"
            isLoading={cancelLeave.isPending}
            requiresConnection
            onPress={confirmCancellation}
          />
        )}
      </ScrollContent>
      {canDecideLeave(member, leave) && status === "requested" && (
        <DecisionFooter leave={leave} onRefresh={onRefresh} />
      )}
    </>
  );
}

export function LeaveDetailScreen({ route }: ScreenProps<"LeaveDetail">): ReactElement {
  const { t } = useTranslation();
  const query = useLeaveQuery(route.params.leaveId);
  return (
    <Screen title={t("hr.leave.detailTitle")} subtitle={query.data?.name} isGrouped>
      <QueryContent query={query}>
        {leave => <LeaveContent leave={leave} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
