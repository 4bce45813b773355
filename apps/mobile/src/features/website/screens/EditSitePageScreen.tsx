import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { PageEditor } from "../components/PageEditor";
import { useSitePage } from "../queries";

export function EditSitePageScreen({ route }: ScreenProps<"EditSitePage">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <QueryScreen title={t("website.editPage")} query={useSitePage(route.params.pageId)}>
      {page => <PageEditor title={t("website.editPage")} page={page} onSaved={goBack} />}
    </QueryScreen>
  );
}
