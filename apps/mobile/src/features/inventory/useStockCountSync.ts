import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../../services/account";
import { useWorkspaceQuery } from "../business/workspace";
import { getCatalogQueryOptions } from "../pos/catalogStore";
import { getCountQueue } from "./countQueue";

/** Sends queued counts, and loads the catalogue before a count needs it offline. */
export function useStockCountSync(): void {
  const account = useAccount();
  const workspace = useWorkspaceQuery().data;
  useEffect(() => getCountQueue(account).start(), [account]);
  useQuery({
    ...getCatalogQueryOptions(account, workspace?.businessId ?? "", workspace?.location.id ?? ""),
    // The register's own task already loads it for a member who sells.
    enabled:
      workspace?.hasPermission("inventory.count") === true && !workspace.hasPermission("pos.sell")
  });
}
