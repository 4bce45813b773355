import { HIRING_STAGES, type ApplicationStage } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Row, StatusBadge, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { radius, type Tone } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import type { ApplicationSummary } from "../queries";

const STAGE_TONES: Record<ApplicationStage, Tone> = {
  applied: "blue",
  shortlisted: "violet",
  interview: "amber",
  offered: "orange",
  hired: "green",
  rejected: "red",
  withdrawn: "red"
};

export function StageBadge({
  stage,
  isOwn = false
}: {
  stage: ApplicationStage;
  isOwn?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusBadge
      label={t(
        isOwn && stage === "rejected" ? "jobs.applications.notSelected" : `jobs.stages.${stage}`
      )}
      tone={STAGE_TONES[stage]}
    />
  );
}

/** The stage, its date, and one segment for each step towards a hire. */
export function StageProgress({
  application,
  isOwn
}: {
  application: ApplicationSummary;
  isOwn?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const stageIndex = HIRING_STAGES.findIndex(stage => stage === application.stage);
  return (
    <Column gap="md">
      <Row justify="space-between" gap="sm">
        <StageBadge stage={application.stage} isOwn={isOwn} />
        <Text variant="secondary">
          {t("jobs.since", { date: formatDate(application.stageChangedAt) })}
        </Text>
      </Row>
      {stageIndex >= 0 && (
        <Row gap="xs" aria-hidden>
          {HIRING_STAGES.map((stage, index) => (
            <View
              key={stage}
              style={[
                styles.segment,
                { backgroundColor: index <= stageIndex ? colors.primary : colors.separator }
              ]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radius.full } });
