import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Button,
  Divider,
  ListSkeleton,
  NoResultsState,
  QueryContent,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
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
    <View>
      <Text variant="label" role="heading" style={styles.caption}>
        {t(`workspace.search.groups.${name}`)}
      </Text>
      {shownItems.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider isInset />}
          {renderRow(item)}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t("workspace.showMore", { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && nextCursor && (
        <Text variant="secondary" style={styles.caption}>
          {t("workspace.search.moreMatches")}
        </Text>
      )}
    </View>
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
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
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
          </ScrollView>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg, paddingTop: spacing.md }
});
