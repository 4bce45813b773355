import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  ProgressBar,
  QueryContent,
  RowGroup,
  ScreenFooter,
  ScrollContent,
  Text
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useImportStatusQuery } from "../queries";
import { ACTION_STYLES, ROW_ACTIONS } from "./PreviewList";

export function ImportProgress({
  importId,
  onRetry
}: {
  importId: string;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const goBack = useGoBack();
  return (
    <QueryContent query={useImportStatusQuery(importId)}>
      {({ status, progress, counts }) =>
        status === "failed" ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="red"
            title={t("imports.failedTitle")}
            message={t("imports.failedMessage")}
            action={{ label: t("common.retry"), requiresConnection: true, onPress: onRetry }}
          />
        ) : (
          <>
            <ScrollContent>
              <Card>
                <Column align="center" gap="sm">
                  <IconTile
                    icon={counts ? "check" : "tray-arrow-down"}
                    tone="green"
                    size={88}
                    isRound
                  />
                  <Text variant="screenTitle" role="heading">
                    {t(counts ? "imports.doneTitle" : "imports.runningTitle")}
                  </Text>
                  {!counts && (
                    <Text color="textSecondary" align="center">
                      {t("imports.runningMessage")}
                    </Text>
                  )}
                </Column>
                {!counts && <ProgressBar fraction={progress} label={t("imports.runningTitle")} />}
              </Card>
              {counts && (
                <RowGroup>
                  {ROW_ACTIONS.map(action => (
                    <ListRow
                      key={action}
                      title={t(`imports.actions.${action}`)}
                      leading={<IconTile {...ACTION_STYLES[action]} />}
                      trailing={<Text variant="rowTitle">{formatNumber(counts[action])}</Text>}
                    />
                  ))}
                </RowGroup>
              )}
            </ScrollContent>
            {counts && (
              <ScreenFooter>
                <Button label={t("imports.done")} onPress={goBack} />
              </ScreenFooter>
            )}
          </>
        )
      }
    </QueryContent>
  );
}
