import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Chips,
  EmptyState,
  Gutter,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Row,
  Screen,
  StatusBadge
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import type { Vacancy } from "../queries";
import { usePostedVacanciesQuery } from "../recruitmentQueries";

export function RecruitmentScreen({ navigation }: ScreenProps<"Recruitment">): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Vacancy["status"]>("open");
  const query = usePostedVacanciesQuery(status);
  const postAction = {
    label: t("jobs.vacancy.new"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewVacancy")
  };
  return (
    <Screen
      title={t("jobs.recruitment.title")}
      actions={<IconButton icon="plus" {...postAction} />}
    >
      <Gutter>
        <Row gap="sm">
          <Button
            isFlexible
            variant="tonal"
            label={t("jobs.applicants.title")}
            onPress={() => navigation.navigate("Applicants")}
          />
          <Button
            isFlexible
            variant="tonal"
            label={t("jobs.candidates.title")}
            onPress={() => navigation.navigate("CandidateSearch")}
          />
        </Row>
      </Gutter>
      <Chips
        value={status}
        onChange={setStatus}
        options={(["open", "closed"] as const).map(value => ({
          value,
          label: t(`jobs.statuses.${value}`)
        }))}
      />
      <PagedList
        query={query}
        renderItem={({ id, title, type, location, applicationCount, newApplicationCount }) => (
          <ListRow
            title={title}
            subtitle={`${t("jobs.applicants.count", { count: applicationCount })} · ${location}`}
            leading={
              type === "job" ? (
                <IconTile icon="briefcase-outline" tone="blue" />
              ) : (
                <IconTile icon="laptop" tone="violet" />
              )
            }
            trailing={
              newApplicationCount > 0 ? (
                <StatusBadge
                  label={t("jobs.applicants.newCount", { count: newApplicationCount })}
                  tone="green"
                />
              ) : undefined
            }
            onPress={() => navigation.navigate("PostedVacancy", { vacancyId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="briefcase-plus-outline"
            tone="amber"
            title={t(`jobs.recruitment.empty.${status}Title`)}
            message={t(`jobs.recruitment.empty.${status}Message`)}
            action={status === "open" && postAction}
          />
        }
      />
    </Screen>
  );
}
