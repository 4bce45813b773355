import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../../services/account";
import { useWorkspaceQuery } from "../business/workspace";
import { getCatalogQueryOptions } from "./catalogStore";
import { startSaleQueue } from "./saleQueue";

/** Sends queued sales, and loads the catalogue before the register needs it offline. */
export function usePosBackgroundSync(): void {
  const account = useAccount();
  const workspace = useWorkspaceQuery().data;
  useEffect(() => startSaleQueue(account), [account]);
  useQuery({
    ...getCatalogQueryOptions(account, workspace?.businessId ?? "", workspace?.location.id ?? ""),
    enabled: workspace?.hasPermission("pos.sell") === true
  });
}
