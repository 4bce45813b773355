import { createStore } from "zustand";
import { useStackNavigation } from "../../navigation/hooks";
import { memoizePerAccount, useAccount } from "../../services/account";
import type { DiscoverSectionName } from "./sectionProps";

/** `name` is unset until a section is chosen, and the first one shows. */
export const getSectionStore = memoizePerAccount(() =>
  createStore<{ name?: DiscoverSectionName }>(() => ({}))
);

export function useOpenDiscover(): (name: DiscoverSectionName) => void {
  const navigation = useStackNavigation();
  const store = getSectionStore(useAccount());
  return name => {
    store.setState({ name });
    navigation.popTo("Tabs", { screen: "Discover" });
  };
}
