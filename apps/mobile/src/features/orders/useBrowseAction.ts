import { useTranslation } from "react-i18next";
import type { ButtonProps } from "../../components/ui";
import { useOpenDiscover } from "../discover/sectionStore";

/** The button of an empty cart or order list, which opens the marketplace. */
export function useBrowseAction(): ButtonProps {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();
  return { label: t("marketplace.browse"), onPress: () => openDiscover("products") };
}
