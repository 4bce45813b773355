import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import {
  Avatar,
  Card,
  Column,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Section,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import type { Contact } from "../queries";
import { ContactKindBadge } from "./ContactKindBadge";

export function ContactHeaderCard({ contact }: { contact: Contact }): ReactElement {
  return (
    <Card>
      <Column gap="md" align="center">
        <Avatar name={contact.name} size={80} />
        <Text variant="screenTitle" align="center">
          {contact.name}
        </Text>
        <Row gap="xs" justify="center" style={styles.badges}>
          <ContactKindBadge kind={contact.kind} />
          {contact.tags.map(tag => (
            <StatusBadge key={tag} label={tag} tone="green" icon="tag-outline" />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

/** The phone number opens the dialler, and the email address opens the mail app. */
export function ContactDetailsSection({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const rows = (
    [
      {
        field: "phone",
        icon: "phone-outline",
        url: `tel:${contact.phone.replace("(0)", "").replace(/[^+\d]/g, "")}`
      },
      { field: "email", icon: "email-outline", url: `mailto:${contact.email}` },
      { field: "address", icon: "map-marker-outline", url: null },
      { field: "taxNumber", icon: "file-percent-outline", url: null }
    ] as const
  ).filter(row => contact[row.field]);
  if (rows.length === 0) return null;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t("contacts.noAppForLink")));
  }

  return (
    <Section title={t("contacts.detailsSection")}>
      <RowGroup>
        {rows.map(({ field, icon, url }) => (
          <ListRow
            key={field}
            title={t(`contacts.${field}`)}
            subtitle={contact[field].replace(/\s*\n\s*/g, ", ")}
            leading={<IconTile icon={icon} tone={url ? "green" : "blue"} />}
            onPress={url ? () => openLink(url) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: "wrap" } });
