import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Icon, Row, RowGroup, Section, StatusBadge, Text } from "../../../components/ui";
import { SettingsRow } from "../../settings/components/SettingsRow";
import type { CandidateProfile } from "../queries";

export function Qualifications({
  profile
}: {
  profile: Omit<CandidateProfile, "cv">;
}): ReactElement {
  const { t } = useTranslation();
  const { summary, location, skills, experience } = profile;
  return (
    <>
      {Boolean(summary || location || skills.length) && (
        <Section title={t("jobs.profile.about")}>
          <Card>
            {summary ? <Text selectable>{summary}</Text> : null}
            {location ? (
              <Row gap="sm">
                <Icon name="map-marker-outline" size={18} color="textSecondary" />
                <Text variant="secondary" style={styles.location}>
                  {location}
                </Text>
              </Row>
            ) : null}
            {skills.length > 0 && (
              <Row gap="sm" style={styles.skills}>
                {skills.map(skill => (
                  <StatusBadge key={skill} label={skill} tone="blue" />
                ))}
              </Row>
            )}
          </Card>
        </Section>
      )}
      {experience.length > 0 && (
        <Section title={t("jobs.profile.experience")}>
          <RowGroup>
            {experience.map(({ title, employer, period }, index) => (
              <SettingsRow
                key={index}
                icon="briefcase-outline"
                tone="amber"
                title={title}
                subtitle={[employer, period].filter(Boolean).join(" · ")}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ skills: { flexWrap: "wrap" }, location: { flex: 1 } });
