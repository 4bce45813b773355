import { MANUAL_ACTIVITY_KINDS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, IconTile, Text, Touchable, type IconName } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useIsOnline } from "../../../services/appRuntime";
import { maxFontScale, spacing, type Tone } from "../../../styles/theme";
import { ENTRY_STYLES } from "../crmDisplay";

interface ShortcutProps {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

function Shortcut({ label, accessibilityLabel, icon, tone, onPress }: ShortcutProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!useIsOnline()}
      style={styles.shortcut}
      onPress={onPress}
    >
      <IconTile icon={icon} tone={tone} size={44} isRound />
      <Text
        variant="badge"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale.fixed}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Without `leadId`, it also offers a new lead. */
export function ActivityShortcuts({
  contactId,
  leadId
}: {
  contactId: string;
  leadId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card style={styles.card}>
      {MANUAL_ACTIVITY_KINDS.map(kind => (
        <Shortcut
          key={kind}
          {...ENTRY_STYLES[kind]}
          label={t(`crm.timeline.types.${kind}`)}
          accessibilityLabel={t(`crm.activity.titles.${kind}`)}
          onPress={() => navigation.push("NewContactActivity", { contactId, leadId, kind })}
        />
      ))}
      {!leadId && (
        <Shortcut
          icon="filter-plus-outline"
          tone="blue"
          label={t("crm.timeline.types.lead")}
          accessibilityLabel={t("crm.add")}
          onPress={() => navigation.push("NewLead", { contactId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md
  },
  shortcut: { flex: 1, alignItems: "center", gap: spacing.xs }
});
