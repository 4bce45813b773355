import { useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Chips, Screen, SearchField } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { CartButton } from "../../marketplace/components/CartButton";
import { ListingSearchSection } from "../../marketplace/components/ListingSearchSection";
import { SupplierSearchSection } from "../../marketplace/components/SupplierSearchSection";
import { useReloadListingsOnTabPress } from "../../marketplace/useReloadListingsOnTabPress";
import { BusinessSearchSection } from "../../social/components/BusinessSearchSection";
import { PeopleSearchSection } from "../../social/components/PeopleSearchSection";
import { useReloadOnTabPress } from "../../social/socialCache";
import { RequestList } from "../../sourcing/components/RequestList";
import type { DiscoverSectionName, DiscoverSectionProps } from "../sectionProps";
import { getSectionStore } from "../sectionStore";
import { JobSearchSection } from "../../jobs/components/JobSearchSection";

const SECTIONS = [
  { name: "products", component: ListingSearchSection },
  { name: "suppliers", component: SupplierSearchSection },
  { name: "requests", component: RequestList },
  { name: "jobs", component: JobSearchSection },
  { name: "people", component: PeopleSearchSection },
  { name: "businesses", component: BusinessSearchSection }
] as const satisfies {
  name: DiscoverSectionName;
  component: ComponentType<DiscoverSectionProps>;
}[];

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const store = getSectionStore(useAccount());
  const selection = useStore(store);
  const section = SECTIONS.find(({ name }) => name === selection.name) ?? SECTIONS[0];
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  useReloadOnTabPress();
  useReloadListingsOnTabPress();

  return (
    <Screen kind="tab" title={t("common.tabs.discover")} actions={<CartButton />}>
      <SearchField
        placeholder={t(`discover.sections.${section.name}.placeholder`)}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        options={SECTIONS.map(({ name }) => ({
          value: name,
          label: t(`discover.sections.${name}.label`)
        }))}
        value={section.name}
        onChange={name => store.setState({ name })}
      />
      <section.component search={search} onClearSearch={() => setSearchText("")} />
    </Screen>
  );
}
