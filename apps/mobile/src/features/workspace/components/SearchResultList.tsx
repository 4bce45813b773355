import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ListSkeleton,
  NoResultsState,
  QueryContent,
  RowGroup,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { ContactKindBadge } from "../../contacts/components/ContactKindBadge";
import { ContactRow } from "../../contacts/components/ContactRow";
import { DocumentRow } from "../../documents/components/DocumentRow";
import { ProductRow } from "../../products/components/ProductRow";
import { TaskRow } from "../../projects/components/TaskRow";
import { useWorkspaceSearchQuery, type ResultGroup, type SearchResults } from "../searchQuery";

const COLLAPSED_ROW_COUNT = 4;

interface ResultSectionProps<Item> {
  name: keyof SearchResults;
  group: ResultGroup<Item>;
  renderRow(item: Item): ReactElement;
}

function ResultSection<Item extends { id: string }>({
  name,
  group: { items, nextCursor },
  renderRow
}: ResultSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = items.length - shownItems.length;
  return (
    <Section title={t(`workspace.search.groups.${name}`)}>
      <RowGroup>
        {shownItems.map(item => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={t("workspace.showMore", { hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {isExpanded && nextCursor && (
        <Text variant="secondary">{t("workspace.search.moreMatches")}</Text>
      )}
    </Section>
  );
}

export function SearchResultList({
  search,
  onClear
}: {
  search: string;
  onClear(): void;
}): ReactElement {
  const navigation = useStackNavigation();
  const query = useWorkspaceSearchQuery(search);
  return (
    <QueryContent query={query} skeleton={<ListSkeleton />}>
      {results =>
        Object.values(results).every(group => group.items.length === 0) ? (
          <NoResultsState search={search} onClear={onClear} />
        ) : (
          <ScrollContent>
            <ResultSection
              name="products"
              group={results.products}
              renderRow={product => <ProductRow product={product} />}
            />
            <ResultSection
              name="contacts"
              group={results.contacts}
              renderRow={contact => (
                <ContactRow
                  contact={contact}
                  trailing={<ContactKindBadge kind={contact.kind} />}
                  onPress={() => navigation.navigate("ContactDetail", { contactId: contact.id })}
                />
              )}
            />
            {(["sales", "purchases"] as const).map(side => (
              <ResultSection
                key={side}
                name={side}
                group={results[side]}
                renderRow={document => <DocumentRow document={document} />}
              />
            ))}
            <ResultSection
              name="tasks"
              group={results.tasks}
              renderRow={task => <TaskRow task={task} />}
            />
          </ScrollContent>
        )
      }
    </QueryContent>
  );
}
