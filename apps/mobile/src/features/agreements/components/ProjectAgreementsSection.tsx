import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconTile, ListRow, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useAgreements } from "../queries";
import { AgreementRow } from "./AgreementRow";

function AgreementRows({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useAgreements(projectId);
  return (
    <Section title={t("agreements.title")}>
      <RowGroup>
        {query.data?.map(agreement => (
          <AgreementRow key={agreement.id} agreement={agreement} />
        ))}
        {query.hasNextPage && (
          <Button label={t("agreements.showMore")} variant="plain" onPress={query.fetchNextPage} />
        )}
        <ListRow
          title={t("agreements.add")}
          leading={<IconTile icon="plus" tone="green" />}
          onPress={() => navigation.navigate("NewAgreement", { projectId })}
        />
      </RowGroup>
    </Section>
  );
}

export function ProjectAgreementsSection({
  projectId
}: {
  projectId: string;
}): ReactElement | null {
  return useWorkspace().hasPermission("projects.manage") ? (
    <AgreementRows projectId={projectId} />
  ) : null;
}
