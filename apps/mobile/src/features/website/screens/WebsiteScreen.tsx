import { SITE_ACCENT_COLORS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  QueryContent,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useWebsite } from "../queries";

export function WebsiteScreen({ navigation }: ScreenProps<"Website">): ReactElement {
  const { t } = useTranslation();
  const { business } = useWorkspace();
  const query = useWebsite();
  const openSettings = (): void => navigation.navigate("SiteSettings");
  return (
    <Screen
      title={t("website.title")}
      isGrouped
      actions={
        query.data?.site && (
          <IconButton
            icon="cog-outline"
            label={t("website.settings")}
            requiresConnection
            onPress={openSettings}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ site, baseUrl, pages }) =>
          !site ? (
            <EmptyState
              icon="web"
              tone="violet"
              title={t("website.emptyTitle")}
              message={t("website.emptyMessage")}
              action={{
                label: t("website.setUp"),
                requiresConnection: true,
                onPress: openSettings
              }}
            />
          ) : (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <Card style={{ backgroundColor: SITE_ACCENT_COLORS[site.accent] }}>
                  <Text variant="label" color="onMedia">
                    {t(pages.some(page => page.url) ? "website.isLive" : "website.isNotLive")}
                  </Text>
                  <Column gap="xs">
                    <Text variant="tabTitle" color="onMedia">
                      {business.name}
                    </Text>
                    <Text color="onMedia" selectable>
                      {baseUrl + site.slug}
                    </Text>
                  </Column>
                </Card>
                {pages.length === 0 ? (
                  <Text color="textSecondary" align="center">
                    {t("website.noPages")}
                  </Text>
                ) : (
                  <Section title={t("website.pages")}>
                    <RowGroup>
                      {pages.map(({ id, title, slug, url, isHomePage }) => (
                        <SettingsRow
                          key={id}
                          icon={isHomePage ? "home-outline" : "file-outline"}
                          tone="violet"
                          title={title}
                          subtitle={isHomePage ? t("website.homePage") : `/${slug}`}
                          trailing={
                            <StatusBadge
                              label={t(url ? "website.published" : "website.draft")}
                              tone={url ? "green" : "violet"}
                            />
                          }
                          onPress={() => navigation.navigate("SitePage", { pageId: id })}
                        />
                      ))}
                    </RowGroup>
                  </Section>
                )}
              </ScrollContent>
              <ScreenFooter>
                <Button
                  label={t("website.addPage")}
                  requiresConnection
                  onPress={() => navigation.navigate("NewSitePage")}
                />
              </ScreenFooter>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
