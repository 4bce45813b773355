import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CountBadge, IconButton } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import { useUnreadCount } from "../queries";

const MAX_BADGE_COUNT = 9;

export function NotificationButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useUnreadCount();
  return (
    <View style={styles.container}>
      <IconButton
        icon="bell-outline"
        label={
          count > 0 ? t("notifications.unreadLabel", { total: count }) : t("notifications.title")
        }
        onPress={() => navigation.navigate("Notifications")}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge label={count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: spacing.sm },
  badge: { position: "absolute", top: -2, right: -spacing.xs, pointerEvents: "none" }
});
