import { PROJECT_LINK_KINDS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  Card,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  ScrollContent,
  Section,
  Text,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { ProjectAgreementsSection } from "../../agreements/components/ProjectAgreementsSection";
import { useWorkspace } from "../../business/workspace";
import { ProjectBillingLink } from "../../progressBilling/components/ProjectBillingLink";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { LinkSection } from "./LinkSection";
import { MarginCard } from "./MarginCard";
import { ProjectProgress } from "./ProjectProgress";
import { hasUnbilledTime, UnbilledTimeCard } from "./UnbilledTimeCard";
import { useProjectLinksQuery, useSetProjectStatus, type Project } from "../queries";

function ManagerSections({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <QueryContent query={useProjectLinksQuery(projectId)}>
        {links =>
          PROJECT_LINK_KINDS.map(kind => (
            <LinkSection
              key={kind}
              projectId={projectId}
              kind={kind}
              links={links.filter(link => link.kind === kind)}
            />
          ))
        }
      </QueryContent>
      <ProjectAgreementsSection projectId={projectId} />
      <RowGroup>
        <ListRow
          title={t("projects.library.ofProject")}
          leading={<IconTile icon="folder-outline" tone="violet" />}
          onPress={() => navigation.navigate("Library", { projectId })}
        />
      </RowGroup>
    </>
  );
}

export function ProjectOverview({
  project,
  onRefresh
}: {
  project: Project;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const { hasPermission } = useWorkspace();
  const runConfirmed = useConfirmedAction();
  const setStatus = useSetProjectStatus(project.id);
  const { finances, people } = project;
  const isCompleted = project.status === "completed";

  function toggleStatus(): void {
    if (isCompleted) return setStatus.mutate("active", { onError: showErrorToast });
    void runConfirmed({
      title: t("projects.completeTitle", { name: project.name }),
      message: t("projects.completeMessage"),
      confirmLabel: t("projects.complete"),
      isDestructive: false,
      run: () => setStatus.mutateAsync("completed")
    });
  }

  return (
    <ScrollContent onRefresh={onRefresh}>
      {isCompleted && (
        <Banner message={t("projects.completedBanner")} tone="green" icon="check-circle-outline" />
      )}
      {finances && <MarginCard finances={finances} />}
      {hasPermission("progressBilling.manage") && <ProjectBillingLink projectId={project.id} />}
      {finances && hasUnbilledTime(project, finances) && (
        <UnbilledTimeCard project={project} finances={finances} />
      )}
      <Card>
        {project.description !== "" && <Text>{project.description}</Text>}
        <ProjectProgress project={project} />
      </Card>
      {finances && <ManagerSections projectId={project.id} />}
      {people.length > 0 && (
        <Section title={t("projects.fields.members")}>
          <RowGroup>
            {people.map(({ membershipId, name, avatarUrl }) => (
              <ListRow
                key={membershipId}
                title={name}
                leading={<Avatar name={name} url={avatarUrl} size={38} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {finances && (
        <Button
          label={t(isCompleted ? "projects.reopen" : "projects.complete")}
          variant="tonal"
          isLoading={setStatus.isPending}
          requiresConnection
          onPress={toggleStatus}
        />
      )}
    </ScrollContent>
  );
}
