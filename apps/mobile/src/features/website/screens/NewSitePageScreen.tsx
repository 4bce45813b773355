import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { BLOCK_TYPES } from "../blockTypes";
import { PageEditor } from "../components/PageEditor";

const BLANK_PAGE = {
  title: "",
  slug: "",
  description: "",
  blocks: [BLOCK_TYPES.heading.blankBlock],
  pictures: [],
  products: []
};

export function NewSitePageScreen({ navigation }: ScreenProps<"NewSitePage">): ReactElement {
  const { t } = useTranslation();
  const pageId = useGeneratedId();
  return (
    <PageEditor
      title={t("website.addPage")}
      page={{ ...BLANK_PAGE, id: pageId }}
      onSaved={() => navigation.replace("SitePage", { pageId })}
    />
  );
}
