import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { deleteBusinessCache, memoizePerAccount, useAccount } from "../../services/account";
import { useMembershipsQuery, type Member } from "./queries";

/** The businesses that the user has just left or closed, whose loss needs no explanation. */
export const getDepartedBusinessIds = memoizePerAccount(() => new Set<string>());

/** Checks memberships at start, and deletes the cached data of each business that the user lost. */
export function useLostMembershipCleanup(): void {
  const { t } = useTranslation();
  const { showAlert } = useFeedback();
  const account = useAccount();
  const { data: members, refetch } = useMembershipsQuery();
  const knownMembers = useRef<Member[]>([]);

  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  useEffect(() => {
    if (!members) return;
    for (const { business } of knownMembers.current) {
      if (members.some(member => member.business.id === business.id)) continue;
      deleteBusinessCache(account, business.id);
      if (getDepartedBusinessIds(account).delete(business.id)) continue;
      showAlert(t("common.states.deniedTitle"), t("business.accessLost", { name: business.name }));
    }
    knownMembers.current = members;
  }, [account, members, showAlert, t]);
}
