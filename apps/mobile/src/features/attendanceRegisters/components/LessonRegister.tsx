import { REGISTER_MARKS, type RegisterMark } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDiscardConfirmation } from "../../../components/form";
import {
  Avatar,
  Banner,
  Button,
  Column,
  Gutter,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Section,
  StatusBadge,
  Text,
  Touchable,
  useFeedback
} from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useMarkRegister, useSessionQuery, type Session } from "../sessionQueries";
import { SessionFrame, useCanRecord } from "./SessionFrame";

const MARK_TONES = { present: "green", late: "amber", absent: "red", excused: "blue" } as const;

interface PupilRowProps {
  pupil: Session["attendees"][number];
  /** Omit to show the mark without its controls. */
  onChange?(mark: RegisterMark): void;
}

function PupilRow({ pupil: { name, mark, isBilled }, onChange }: PupilRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  function renderMark(value: RegisterMark): ReactElement {
    const label = t(`attendanceRegisters.marks.${value}`);
    const tone = value === mark ? MARK_TONES[value] : undefined;
    const colorStyle = tone
      ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].text }
      : { backgroundColor: colors.inputBackground, borderColor: colors.inputBackground };
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={value === mark}
        accessibilityLabel={`${name}: ${label}`}
        onPress={() => onChange?.(value)}
        style={[styles.mark, colorStyle]}
      >
        <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Gutter gap="sm" style={styles.pupil}>
      <Row gap="md">
        <Avatar name={name} size={32} />
        <Column isFlexible>
          <Text variant="rowTitle">{name}</Text>
        </Column>
        {isBilled && <StatusBadge label={t("attendanceRegisters.invoiced")} tone="blue" />}
        {!onChange && mark && (
          <StatusBadge label={t(`attendanceRegisters.marks.${mark}`)} tone={MARK_TONES[mark]} />
        )}
      </Row>
      {onChange && <Row gap="xs">{REGISTER_MARKS.map(renderMark)}</Row>}
    </Gutter>
  );
}

export function LessonRegister({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const canRecord = useCanRecord(session);
  const markRegister = useMarkRegister(session.id);
  const { refetch } = useSessionQuery(session.id);
  // Only the changed marks are sent, so that two people marking one register keep each other's.
  const [changes, setChanges] = useState<Record<string, RegisterMark>>({});
  const pupils = session.attendees.map(pupil => ({
    ...pupil,
    mark: changes[pupil.contactId] ?? pupil.mark
  }));
  const marks = session.attendees.flatMap(({ contactId, mark: savedMark }) => {
    const mark = changes[contactId];
    return mark && mark !== savedMark ? { contactId, mark } : [];
  });
  const unmarkedPupils = pupils.filter(pupil => !pupil.mark);
  useDiscardConfirmation(marks.length > 0 && !markRegister.isSuccess);

  function changeMarks(contactIds: string[], mark: RegisterMark): void {
    markRegister.reset();
    setChanges({ ...changes, ...Object.fromEntries(contactIds.map(id => [id, mark])) });
  }

  async function showSavedRegister(): Promise<void> {
    showToast(t("attendanceRegisters.register.saved"));
    if ((await refetch()).isSuccess) setChanges(current => (current === changes ? {} : current));
  }

  const footer = canRecord && pupils.length > 0 && (
    <>
      {markRegister.error && <Banner message={describeError(markRegister.error)} />}
      <Button
        label={t("attendanceRegisters.register.save")}
        isDisabled={marks.length === 0}
        isLoading={markRegister.isPending}
        requiresConnection
        onPress={() => markRegister.mutate({ marks }, { onSuccess: showSavedRegister })}
      />
    </>
  );

  return (
    <SessionFrame session={session} footer={footer}>
      <Section
        title={t("attendanceRegisters.register.heading", {
          markedCount: pupils.length - unmarkedPupils.length,
          pupilCount: pupils.length
        })}
      >
        <RowGroup>
          {pupils.length === 0 && (
            <ListRow
              title={t("attendanceRegisters.register.emptyTitle")}
              subtitle={t("attendanceRegisters.register.emptyMessage")}
              leading={<IconTile icon="account-school-outline" tone="violet" />}
            />
          )}
          {canRecord && pupils.length > 1 && (
            <ListRow
              title={t("attendanceRegisters.register.markRest")}
              titleTone="green"
              leading={<IconTile icon="check-all" tone="green" size={32} />}
              trailing={null}
              disabled={unmarkedPupils.length === 0}
              onPress={() =>
                changeMarks(
                  unmarkedPupils.map(pupil => pupil.contactId),
                  "present"
                )
              }
            />
          )}
          {pupils.map(pupil => (
            <PupilRow
              key={pupil.contactId}
              pupil={pupil}
              onChange={canRecord ? mark => changeMarks([pupil.contactId], mark) : undefined}
            />
          ))}
        </RowGroup>
      </Section>
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  pupil: { paddingVertical: spacing.md },
  mark: {
    flex: 1,
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    borderWidth: 1.5
  }
});
