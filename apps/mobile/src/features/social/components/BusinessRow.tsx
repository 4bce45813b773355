import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge, useFeedback, type ButtonProps } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useSetFollowed, type BusinessSummary } from "../businessQueries";
import { PersonRow, RowButton } from "./PersonRow";

export function useFollowButtonProps({ id, name, isFollowed }: BusinessSummary): ButtonProps {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const { mutate, isPending } = useSetFollowed(id);
  return {
    label: t(isFollowed ? "social.business.following" : "social.business.follow"),
    accessibilityLabel: t(
      isFollowed ? "social.business.unfollowNamed" : "social.business.followNamed",
      { name }
    ),
    isDisabled: isPending,
    requiresConnection: true,
    onPress: () => mutate(!isFollowed, { onError: showErrorToast })
  };
}

/** Key it by the business's id. */
export function BusinessRow({ business }: { business: BusinessSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const followButtonProps = useFollowButtonProps(business);
  const { id, name, industry, logoUrl, isMember, isFollowed } = business;
  const hasButton = !isMember || isFollowed;
  return (
    <PersonRow
      person={{ id, name, headline: t(`business.industries.${industry}`), avatarUrl: logoUrl }}
      trailing={
        hasButton ? null : <StatusBadge label={t("social.business.yourTeam")} tone="blue" />
      }
      action={
        hasButton && <RowButton {...followButtonProps} variant={isFollowed ? "plain" : "tonal"} />
      }
      onPress={() => navigation.push("BusinessProfile", { businessId: id })}
    />
  );
}
