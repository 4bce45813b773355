import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Column, Icon, Row, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import type { Publisher } from "../queries";

/** Fills its row with an avatar, a name and a caption, which open the publisher's page. */
export function PublisherLink({
  publisher,
  caption
}: {
  publisher: Publisher;
  caption: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, kind, name, avatarUrl } = publisher;
  return (
    <Touchable
      accessibilityHint={t("feed.openProfile", { name })}
      style={styles.link}
      onPress={() =>
        kind === "business"
          ? navigation.navigate("BusinessProfile", { businessId: id })
          : navigation.navigate("PersonProfile", { userId: id })
      }
    >
      <Avatar name={name} url={avatarUrl} size={44} />
      <Column isFlexible>
        <Row gap="xs">
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {kind === "business" && <Icon name="storefront" size={16} color="primary" />}
        </Row>
        <Text variant="secondary" numberOfLines={1}>
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flexShrink: 1 }
});
