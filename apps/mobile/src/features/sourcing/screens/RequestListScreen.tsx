import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, SearchField } from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { RequestList } from "../components/RequestList";

export function RequestListScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen title={t("sourcing.title")}>
      <SearchField
        placeholder={t("discover.sections.requests.placeholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <RequestList initialScope="mine" search={search} onClearSearch={() => setSearchText("")} />
    </Screen>
  );
}
