import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Gutter,
  Icon,
  ListRow,
  ListSkeleton,
  QueryContent,
  SearchField,
  Sheet,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useCandidateListQuery, type StopCandidate } from "../queries";
import { describeOrder } from "../runDisplay";

interface CandidateSheetProps {
  locationId: string;
  /** The orders and failed stops that the form already holds. */
  excludedIds: (string | null)[];
  onAdd(candidates: StopCandidate[]): void;
  onClose(): void;
}

function CandidateList({
  locationId,
  excludedIds,
  onAdd,
  onClose
}: CandidateSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [selection, setSelection] = useState<StopCandidate[]>([]);
  const search = useDebouncedValue(searchText.trim());
  const query = useCandidateListQuery(locationId, search);
  const candidates = query.data?.filter(({ id }) => !excludedIds.includes(id));

  function renderCandidate(candidate: StopCandidate): ReactElement {
    const others = selection.filter(({ id }) => id !== candidate.id);
    const isSelected = others.length < selection.length;
    return (
      <ListRow
        key={candidate.id}
        role="checkbox"
        aria-checked={isSelected}
        title={candidate.contactName}
        subtitle={[
          candidate.address || t("deliveryRuns.candidates.noAddress"),
          describeOrder(candidate)
        ]
          .filter(Boolean)
          .join("\n")}
        leading={
          <Icon
            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
            color={isSelected ? "primary" : "textSecondary"}
          />
        }
        trailing={
          candidate.hasFailed ? (
            <StatusBadge label={t("deliveryRuns.candidates.failedBefore")} tone="red" />
          ) : null
        }
        onPress={() => setSelection(isSelected ? others : [...others, candidate])}
      />
    );
  }

  function addSelection(): void {
    onAdd(selection);
    onClose();
  }

  return (
    <>
      <SearchField
        placeholder={t("deliveryRuns.candidates.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={{ ...query, data: candidates }} skeleton={<ListSkeleton />}>
        {rows => rows.map(renderCandidate)}
      </QueryContent>
      <Gutter>
        {candidates?.length === 0 && !query.hasNextPage && (
          <Text color="textSecondary" align="center">
            {search
              ? t("common.states.noResultsTitle", { search })
              : t("deliveryRuns.candidates.empty")}
          </Text>
        )}
        {query.hasNextPage && (
          <Button
            label={t("deliveryRuns.candidates.showMore")}
            variant="plain"
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
        {selection.length > 0 && (
          <Button
            label={t("deliveryRuns.candidates.add", { count: selection.length })}
            onPress={addSelection}
          />
        )}
      </Gutter>
    </>
  );
}

export function CandidateSheet(props: CandidateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("deliveryRuns.candidates.title")} isTall onClose={props.onClose}>
      <CandidateList {...props} />
    </Sheet>
  );
}
