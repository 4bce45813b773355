import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import {
  Button,
  Card,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  SplitRow,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useIsOnline, useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import {
  useCreatePreview,
  useMovePageFirst,
  useRemovePage,
  useSetPublished,
  useSitePage,
  type SitePage
} from "../queries";

function PageStatus({
  page: { title, url, publishedAt, hasUnpublishedChanges }
}: {
  page: SitePage;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  return (
    <Card>
      <SplitRow
        trailing={
          <StatusBadge
            label={t(url ? "website.published" : "website.draft")}
            tone={url ? "green" : "violet"}
          />
        }
      >
        <Text variant="screenTitle">{title}</Text>
      </SplitRow>
      {url && (
        <Text color="primary" selectable>
          {url}
        </Text>
      )}
      <Text variant="secondary">
        {publishedAt
          ? t(hasUnpublishedChanges ? "website.changedSince" : "website.upToDate", {
              time: formatDateTime(publishedAt)
            })
          : t("website.draftNote")}
      </Text>
    </Card>
  );
}

function PageDetail({ page }: { page: SitePage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { printer } = useServices();
  const { showErrorToast } = useFeedback();
  const runConfirmedAction = useConfirmedAction();
  const { id: pageId, title, url } = page;
  const setPublished = useSetPublished(pageId);
  const movePageFirst = useMovePageFirst(pageId);
  const createPreview = useCreatePreview(pageId);
  const removePage = useRemovePage(pageId);
  const disabled = !useIsOnline();
  const unpublishing = {
    title: t("website.unpublishTitle", { title }),
    message: t("website.unpublishMessage"),
    confirmLabel: t("website.unpublish"),
    run: () => setPublished.mutateAsync(false)
  };
  const removal = {
    title: t("website.deleteTitle", { title }),
    message: t("website.deleteMessage"),
    confirmLabel: t("website.delete"),
    run: () => removePage.mutateAsync().then(goBack)
  };

  return (
    <Screen title={t("website.page")} isGrouped>
      <ScrollContent>
        <PageStatus page={page} />
        <RowGroup>
          <SettingsRow
            icon="pencil-outline"
            tone="green"
            title={t("website.editPage")}
            subtitle={t("website.blockCount", { count: page.blocks.length })}
            disabled={disabled}
            onPress={() => navigation.navigate("EditSitePage", { pageId })}
          />
          <SettingsRow
            icon="eye-outline"
            tone="blue"
            title={t("website.preview")}
            subtitle={t("website.previewHint")}
            disabled={disabled}
            onPress={() =>
              createPreview
                .mutateAsync()
                .then(preview => Linking.openURL(preview.url))
                .catch(showErrorToast)
            }
          />
          {url && (
            <SettingsRow
              icon="share-variant-outline"
              tone="violet"
              title={t("website.share")}
              onPress={() => printer.shareLink(url, title).catch(showErrorToast)}
            />
          )}
          {url && !page.isHomePage && (
            <SettingsRow
              icon="home-outline"
              tone="amber"
              title={t("website.makeHomePage")}
              trailing={null}
              disabled={disabled}
              onPress={() => movePageFirst.mutate(undefined, { onError: showErrorToast })}
            />
          )}
        </RowGroup>
        <RowGroup>
          {url && (
            <SettingsRow
              icon="eye-off-outline"
              tone="amber"
              title={t("website.unpublish")}
              trailing={null}
              disabled={disabled}
              onPress={() => runConfirmedAction(unpublishing)}
            />
          )}
          <SettingsRow
            icon="trash-can-outline"
            tone="red"
            title={t("website.delete")}
            trailing={null}
            disabled={disabled}
            onPress={() => runConfirmedAction(removal)}
          />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        {url && !page.hasUnpublishedChanges ? (
          <Button label={t("website.view")} onPress={() => Linking.openURL(url)} />
        ) : (
          <Button
            label={t(url ? "website.publishChanges" : "website.publish")}
            isLoading={setPublished.isPending}
            requiresConnection
            onPress={() => setPublished.mutate(true, { onError: showErrorToast })}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function SitePageScreen({ route }: ScreenProps<"SitePage">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("website.page")} query={useSitePage(route.params.pageId)}>
      {page => <PageDetail page={page} />}
    </QueryScreen>
  );
}
