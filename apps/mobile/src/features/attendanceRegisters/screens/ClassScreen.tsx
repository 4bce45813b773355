import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  ProgressBar,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  Text,
  ValueRow
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useClassQuery, useWithdrawPupil, type ClassDetail } from "../classQueries";
import { PlacesBadge } from "../components/PlacesBadge";
import { SessionRow } from "../components/SessionRow";
import { useTimetableFormatter } from "../sessionDisplay";

function ClassCard({ detail }: { detail: ClassDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const { formatPeriod } = useHrFormatters();
  const { enrolledCount, capacity } = detail;
  const label = t("attendanceRegisters.class.placesTaken");
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<PlacesBadge summary={detail} />}>
          <Text variant="secondary">{label}</Text>
        </SplitRow>
        <Text variant="amount">
          {t("attendanceRegisters.share", { part: enrolledCount, whole: capacity })}
        </Text>
        <ProgressBar fraction={enrolledCount / Number(capacity)} label={label} />
      </Column>
      <Column gap="sm">
        <ValueRow label={t("attendanceRegisters.staff.lesson")} value={detail.teacherName} />
        <ValueRow label={t("attendanceRegisters.class.term")} value={formatPeriod(detail)} />
        <ValueRow label={t("attendanceRegisters.class.rate")} value={formatMoney(detail.rate)} />
      </Column>
    </Card>
  );
}

function PupilRow({
  classId,
  enrolment
}: {
  classId: string;
  enrolment: ClassDetail["enrolments"][number];
}): ReactElement {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const withdrawPupil = useWithdrawPupil(classId);
  const { name, payerName, attendedCount, markedCount } = enrolment;
  const details = [
    enrolment.payerContactId !== enrolment.contactId &&
      t("attendanceRegisters.paidBy", { name: payerName }),
    markedCount > 0 &&
      t("attendanceRegisters.class.attendance", { attendedCount, count: markedCount })
  ];

  function confirmWithdrawal(): void {
    void runConfirmed({
      title: t("attendanceRegisters.class.withdrawTitle", { name }),
      message: t("attendanceRegisters.class.withdrawMessage"),
      confirmLabel: t("attendanceRegisters.class.withdraw"),
      run: () => withdrawPupil.mutateAsync(enrolment.id)
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join("\n")}
      leading={<Avatar name={name} size={44} />}
      trailing={
        <IconButton
          icon="account-remove-outline"
          label={t("attendanceRegisters.class.withdrawName", { name })}
          requiresConnection
          onPress={confirmWithdrawal}
        />
      }
    />
  );
}

export function ClassScreen({ navigation, route }: ScreenProps<"Class">): ReactElement {
  const { t } = useTranslation();
  const formatTimetable = useTimetableFormatter();
  const today = useToday();
  const { classId } = route.params;
  const query = useClassQuery(classId);

  function renderClass(detail: ClassDetail): ReactElement {
    const { enrolments, nextLessons } = detail;
    return (
      <Screen
        title={detail.name}
        subtitle={formatTimetable(detail)}
        isGrouped
        actions={
          <IconButton
            icon="pencil-outline"
            label={t("attendanceRegisters.class.edit")}
            requiresConnection
            onPress={() => navigation.navigate("EditClass", { classId })}
          />
        }
      >
        <ScrollContent onRefresh={query.refetch}>
          <ClassCard detail={detail} />
          {enrolments.length > 0 && (
            <Section title={t("attendanceRegisters.class.pupils")}>
              <RowGroup>
                {enrolments.map(enrolment => (
                  <PupilRow key={enrolment.id} classId={classId} enrolment={enrolment} />
                ))}
              </RowGroup>
            </Section>
          )}
          {nextLessons.length > 0 && (
            <Section title={t("attendanceRegisters.class.nextLessons")}>
              <RowGroup>
                {nextLessons.map(lesson => (
                  <SessionRow key={lesson.id} session={lesson} showsDate />
                ))}
              </RowGroup>
            </Section>
          )}
        </ScrollContent>
        {detail.endDate >= today && (
          <ScreenFooter>
            <Button
              label={t("attendanceRegisters.class.enrol")}
              isDisabled={detail.enrolledCount >= Number(detail.capacity)}
              requiresConnection
              onPress={() => navigation.navigate("EnrolPupil", { classId })}
            />
          </ScreenFooter>
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen title={t("attendanceRegisters.class.singular")} query={query}>
      {renderClass}
    </QueryScreen>
  );
}
