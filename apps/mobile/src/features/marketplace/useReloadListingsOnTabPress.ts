import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import type { TabParams } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { MARKETPLACE_QUERY_KEY } from "./queries";

/** The Discover tab stays mounted, so it would otherwise keep showing old prices. */
export function useReloadListingsOnTabPress(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const { queryClient } = useAccount();
  useEffect(
    () =>
      navigation.addListener("tabPress", () => {
        void queryClient.invalidateQueries({ queryKey: [MARKETPLACE_QUERY_KEY] });
      }),
    [navigation, queryClient]
  );
}
