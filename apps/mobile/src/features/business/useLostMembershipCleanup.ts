import { useEffect, useRef } from "react";
import { deleteBusinessCache, useAccount } from "../../services/account";
import { useMembershipsQuery } from "./queries";

/** Checks memberships at start, and deletes the cached data of each business that the user lost. */
export function useLostMembershipCleanup(): void {
  const account = useAccount();
  const { data: members, refetch } = useMembershipsQuery();
  const knownBusinessIds = useRef<string[]>([]);

  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  useEffect(() => {
    if (!members) return;
    const businessIds = members.map(member => member.business.id);
    for (const businessId of knownBusinessIds.current) {
      if (!businessIds.includes(businessId)) deleteBusinessCache(account, businessId);
    }
    knownBusinessIds.current = businessIds;
  }, [account, members]);
}
