import { REPORT_KINDS, type ReportKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Chips,
  Column,
  NotFoundState,
  QueryContent,
  Screen,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../styles/theme";
import { HeadlineCard } from "../components/HeadlineCard";
import { ReportFrame } from "../components/ReportFrame";
import { SectionCard } from "../components/SectionCard";
import { useExportReport, useReportQuery, type ReportSection } from "../queries";
import { REPORT_STYLES } from "../reportKinds";

function ReportView({ kind }: { kind: ReportKind }): ReactElement {
  const { t } = useTranslation();
  const query = useReportQuery(kind);
  const exportReport = useExportReport();
  const [selectedKey, setSelectedKey] = useState<ReportSection["key"]>();
  const isTab = (section: ReportSection): boolean =>
    Boolean(REPORT_STYLES[kind].hasTabs) && section.key !== "summary";
  const sections = query.data?.sections ?? [];
  const tabs = sections.filter(isTab);
  const selectedTab = tabs.find(tab => tab.key === selectedKey) ?? tabs[0];

  return (
    <ReportFrame title={t(`reports.kinds.${kind}.title`)} onExport={() => exportReport(kind)}>
      <QueryContent query={query}>
        {report => (
          <ScrollContent onRefresh={query.refetch}>
            <HeadlineCard kind={kind} {...report} />
            {selectedTab && (
              <Column gap="xs">
                <View style={styles.tabs}>
                  <Chips
                    isOnGroupedBackground
                    options={tabs.map(({ key }) => ({
                      value: key,
                      label: t(`reports.sections.${key}`)
                    }))}
                    value={selectedTab.key}
                    onChange={setSelectedKey}
                  />
                </View>
                <SectionCard kind={kind} section={selectedTab} />
              </Column>
            )}
            {sections
              .filter(section => !isTab(section))
              .map(section => (
                <Section key={section.key} title={t(`reports.sections.${section.key}`)}>
                  <SectionCard kind={kind} section={section} />
                </Section>
              ))}
            <Text variant="secondary">{t(`reports.kinds.${kind}.note`)}</Text>
          </ScrollContent>
        )}
      </QueryContent>
    </ReportFrame>
  );
}

export function ReportScreen({ route }: ScreenProps<"Report">): ReactElement {
  const { t } = useTranslation();
  if (REPORT_KINDS.includes(route.params.kind)) return <ReportView kind={route.params.kind} />;
  return (
    <Screen title={t("reports.title")}>
      <NotFoundState />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: -spacing.lg } });
