import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../i18n/describeError";
import { useGoBack } from "../../navigation/hooks";
import { EmptyState } from "./EmptyState";

export function NoResultsState({
  search,
  onClear
}: {
  search: string;
  onClear(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="blue"
      title={
        search
          ? t("common.states.noResultsTitle", { search })
          : t("common.states.noFilterResultsTitle")
      }
      message={t(
        search ? "common.states.noResultsMessage" : "common.states.noFilterResultsMessage"
      )}
      action={{ label: t("common.states.clearFilters"), variant: "tonal", onPress: onClear }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t("common.states.errorTitle")}
      message={describeError(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}

export function OfflineState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="amber"
      title={t("common.states.offlineTitle")}
      message={t("common.states.offlineMessage")}
    />
  );
}

export function AccessDeniedState(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="lock-outline"
      tone="amber"
      title={t("common.states.deniedTitle")}
      message={t("common.states.deniedMessage")}
      action={{ label: t("common.goBack"), variant: "tonal", onPress: goBack }}
    />
  );
}

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="file-question-outline"
      tone="blue"
      title={t("common.states.notFoundTitle")}
      message={t("common.states.notFoundMessage")}
      action={{ label: t("common.goBack"), variant: "tonal", onPress: goBack }}
    />
  );
}
