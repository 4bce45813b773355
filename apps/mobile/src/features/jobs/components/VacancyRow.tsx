import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  Column,
  IconButton,
  Row,
  StatusBadge,
  Text,
  Touchable,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import { useSetVacancySaved, type Vacancy } from "../queries";
import { describePay } from "../vacancyLabels";
import { useLocale } from "../../../i18n/language";

export function VacancyBadges({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.badges}>
      <StatusBadge
        label={t(`jobs.types.${vacancy.type}`)}
        tone={vacancy.type === "job" ? "blue" : "violet"}
      />
      {vacancy.isRemote && <StatusBadge label={t("jobs.remote")} tone="amber" />}
      {vacancy.applicationId && (
        <StatusBadge label={t("jobs.stages.applied")} tone="green" icon="check" />
      )}
      {vacancy.status === "closed" && <StatusBadge label={t("jobs.statuses.closed")} tone="red" />}
    </Row>
  );
}

export function VacancyPay({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  const pay = describePay(useLocale(), vacancy);
  return pay ? (
    <Text variant="label" color="textPrimary">
      {pay}
    </Text>
  ) : (
    <Text variant="secondary">{t("jobs.pay.notStated")}</Text>
  );
}

export function SaveVacancyButton({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const setSaved = useSetVacancySaved(vacancy.id);
  const isSaved = setSaved.isPending ? setSaved.variables : vacancy.isSaved;
  return (
    <IconButton
      icon={isSaved ? "bookmark" : "bookmark-outline"}
      label={t(isSaved ? "jobs.saved.remove" : "jobs.saved.add", { title: vacancy.title })}
      requiresConnection
      onPress={() => setSaved.mutate(!isSaved, { onError: showErrorToast })}
    />
  );
}

export function VacancyRow({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <View>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate("Vacancy", { vacancyId: vacancy.id })}
      >
        <Avatar name={vacancy.businessName} url={vacancy.logoUrl} size={48} />
        <Column isFlexible gap="xs">
          <Column style={styles.heading}>
            <Text variant="rowTitle" numberOfLines={2}>
              {vacancy.title}
            </Text>
            <Text
              variant="secondary"
              numberOfLines={1}
            >{`${vacancy.businessName} · ${vacancy.location}`}</Text>
          </Column>
          <VacancyPay vacancy={vacancy} />
          <VacancyBadges vacancy={vacancy} />
        </Column>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveVacancyButton vacancy={vacancy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  heading: { paddingRight: 40 },
  saveButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
  badges: { flexWrap: "wrap" }
});
