import { hasPermission, type Permission } from "@tradehall/shared";
import { createContext, useMemo } from "react";
import { useStore } from "zustand";
import type { QueryState } from "../../components/ui";
import {
  createFormatters,
  createMoneyFormatters,
  type Formatters,
  type MoneyFormatters
} from "../../i18n/formatters";
import { memoizePerAccount, useAccount } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useRequiredContext } from "../../services/requiredContext";
import { createPersistedStore } from "../../services/storedState";
import { useMembershipsQuery, type Member } from "./queries";
import { useLocale } from "../../i18n/language";

/** The selected business and location, with formatters for its currency and time zone. */
export interface Workspace extends Formatters, MoneyFormatters {
  member: Member;
  business: Schemas["Business"];
  businessId: string;
  location: Schemas["Location"];
  hasPermission(permission: Permission): boolean;
}

interface Selection {
  businessId?: string;
  locationId?: string;
}

const getSelectionStore = memoizePerAccount(account =>
  createPersistedStore<Selection>(account.storage.state, "selection", {})
);

export function getOpenLocations(member: Member): Schemas["Location"][] {
  return member.locations.filter(location => !location.isArchived);
}

function createWorkspace(
  members: Member[],
  selection: Selection,
  locale: string
): Workspace | null {
  const member = members.find(member => member.business.id === selection.businessId) ?? members[0];
  if (!member) return null;
  const locations = getOpenLocations(member);
  const location =
    locations.find(location => location.id === selection.locationId) ??
    locations[0] ??
    member.locations[0];
  if (!location) return null;
  const { business } = member;
  return {
    member,
    business,
    businessId: business.id,
    location,
    hasPermission: permission => hasPermission(member, permission),
    ...createFormatters(locale, business.timeZone),
    ...createMoneyFormatters(locale, business.currency)
  };
}

/** `data` is null for a user without a business. */
export function useWorkspaceQuery(): QueryState<Workspace | null> {
  const account = useAccount();
  const locale = useLocale();
  const selection = useStore(getSelectionStore(account));
  const { data: members, error, isPaused, refetch } = useMembershipsQuery();
  const data = useMemo(
    () => members && createWorkspace(members, selection, locale),
    [members, selection, locale]
  );
  return { data, error, isPaused, refetch };
}

export function useSelectWorkspace(): (selection: Selection) => void {
  return getSelectionStore(useAccount()).setState;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

/** Available on the Workspace tab and on every route that declares `access`. */
export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, "WorkspaceContext");
}
