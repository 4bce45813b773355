import type { CampaignAudienceInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Card,
  Column,
  ListSkeleton,
  QueryContent,
  Row,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { useAudienceQuery, type AudiencePreview } from "../queries";

const AVATAR_COUNT = 3;
const EXCLUSIONS = ["notLinkedCount", "optedOutCount", "unavailableCount"] as const;

function AudienceFigures({ preview }: { preview: AudiencePreview }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const { reachableCount, names } = preview;
  const otherCount = reachableCount - names.length;
  const nameList =
    otherCount > 0
      ? t("campaigns.audience.andOthers", { names: names.join(", "), count: otherCount })
      : names.join(", ");
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="md">
        <Text variant="screenTitle">
          {t("campaigns.audience.reaches", {
            count: reachableCount,
            total: formatNumber(reachableCount)
          })}
        </Text>
        <Row aria-hidden>
          {names.slice(0, AVATAR_COUNT).map((name, index) => (
            <Column key={index} style={styles.avatar}>
              <Avatar name={name} size={32} />
            </Column>
          ))}
        </Row>
      </Row>
      <Text variant="secondary">{nameList || t("campaigns.audience.emptyHint")}</Text>
      {EXCLUSIONS.filter(name => preview[name] > 0).map(name => (
        <ValueRow
          key={name}
          label={t(`campaigns.audience.${name}`)}
          value={formatNumber(preview[name])}
        />
      ))}
    </Column>
  );
}

export function AudienceCard({ tag, channel }: CampaignAudienceInput): ReactElement {
  const { t } = useTranslation();
  const query = useAudienceQuery({ tag, channel });
  return (
    <Section title={t("campaigns.audience.title")}>
      <Card>
        <QueryContent query={query} skeleton={<ListSkeleton />}>
          {preview => <AudienceFigures preview={preview} />}
        </QueryContent>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ avatar: { marginLeft: spacing.xs } });
