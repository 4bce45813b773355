import { getDocumentSide, PROJECT_LINK_PERMISSIONS, type ProjectLinkKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { LinkPickerSheet } from "./LinkPickerSheet";
import { LINK_ICON_STYLES } from "../projectDisplay";
import { useLinkRecord, useUnlinkRecord, type ProjectLink } from "../queries";

interface LinkSectionProps {
  projectId: string;
  kind: ProjectLinkKind;
  links: ProjectLink[];
}

/** The project's invoices, supplier bills or expenses. */
export function LinkSection({ projectId, kind, links }: LinkSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showErrorToast } = useFeedback();
  const { hasPermission, formatMoney, formatDay } = useWorkspace();
  const linkRecord = useLinkRecord(projectId);
  const unlinkRecord = useUnlinkRecord(projectId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [menuLink, setMenuLink] = useState<ProjectLink | null>(null);
  const canRead = hasPermission(PROJECT_LINK_PERMISSIONS[kind]);
  const getTitle = (link: ProjectLink): string =>
    link.title || t(`projects.links.${kind}.untitled`);
  if (!canRead && links.length === 0) return null;

  function openRecord({ id }: ProjectLink): void {
    if (kind === "expense") navigation.navigate("ExpenseDetail", { expenseId: id });
    else navigation.navigate("Document", { side: getDocumentSide(kind), documentId: id });
  }

  function selectRecord(recordId: string): void {
    setIsPickerOpen(false);
    linkRecord.mutate({ kind, recordId }, { onError: showErrorToast });
  }

  return (
    <Section title={t(`projects.links.${kind}.title`)}>
      <RowGroup>
        {links.map(link => (
          <ListRow
            key={link.id}
            title={getTitle(link)}
            subtitle={formatDay(link.date)}
            leading={<IconTile {...LINK_ICON_STYLES[kind]} />}
            trailing={
              <>
                <Text variant="rowTitle">{formatMoney(link.amount)}</Text>
                {link.status === "cancelled" && (
                  <StatusBadge label={t(`projects.links.${kind}.cancelled`)} tone="red" />
                )}
              </>
            }
            onPress={() => setMenuLink(link)}
          />
        ))}
        {canRead && (
          <ListRow
            title={t(`projects.links.${kind}.add`)}
            titleTone="green"
            leading={<IconTile icon="plus" tone="green" />}
            trailing={null}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <LinkPickerSheet
          kind={kind}
          onSelect={selectRecord}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {menuLink && (
        <ActionSheet
          title={getTitle(menuLink)}
          onClose={() => setMenuLink(null)}
          actions={[
            canRead && {
              label: t(`projects.links.${kind}.open`),
              icon: "open-in-app",
              onPress: () => openRecord(menuLink)
            },
            (!menuLink.hasTime || menuLink.status === "cancelled") && {
              label: t("projects.links.remove"),
              hint: t("projects.links.removeHint"),
              icon: "link-off",
              tone: "red",
              requiresConnection: true,
              onPress: () => unlinkRecord.mutate(menuLink.id, { onError: showErrorToast })
            }
          ]}
        />
      )}
    </Section>
  );
}
