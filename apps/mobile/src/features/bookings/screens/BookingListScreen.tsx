import type { BookingView, ResourceKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  SearchField
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { KIND_ICONS, useResourceKind } from "../bookingDisplay";
import { BookingRow } from "../components/BookingRow";
import { KindChips } from "../components/KindChips";
import { useBookingListQuery } from "../queries";

const VIEWS_BY_KIND: Record<ResourceKind, BookingView[]> = {
  room: ["current", "arriving", "departing", "upcoming", "past", "arrears"],
  unit: ["current", "arrears", "upcoming", "past"]
};

export function BookingListScreen({ navigation, route }: ScreenProps<"BookingList">): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const kind = useResourceKind(route.params?.kind);
  const view = VIEWS_BY_KIND[kind].find(value => value === route.params?.view) ?? "current";
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useBookingListQuery({ locationId, kind, view }, search);
  const addAction = {
    label: t(`bookings.${kind}.book`),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewBooking", { kind })
  };

  return (
    <Screen
      title={t(`bookings.${kind}.bookings`)}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <KindChips value={kind} onChange={value => navigation.setParams({ kind: value })} />
      <SearchField
        placeholder={t(`bookings.${kind}.search`)}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        value={view}
        onChange={value => navigation.setParams({ view: value })}
        options={VIEWS_BY_KIND[kind].map(value => ({
          value,
          label: t(
            value === "current" ? `bookings.${kind}.stages.current` : `bookings.views.${value}`
          )
        }))}
      />
      <PagedList
        query={query}
        renderItem={booking => <BookingRow booking={booking} />}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon={KIND_ICONS[kind]}
              title={t(`bookings.emptyViews.${view}`)}
              message={t(
                view === "arrears" ? "bookings.noArrearsMessage" : `bookings.${kind}.listHint`
              )}
              action={view !== "arrears" && addAction}
            />
          )
        }
      />
    </Screen>
  );
}
