import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import {
  MAX_PAGE_SIZE,
  type ContactInput,
  type ContactKind,
  type NewContactInput
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useIsOnline } from "../../services/appRuntime";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Contact = Schemas["Contact"];

export interface ContactFilter {
  kind?: ContactKind;
  tag?: string;
  status?: "archived";
}

/** Offline, `contacts` holds the cached rows that match `search`. */
export function useContactSearch(
  filter: ContactFilter,
  search: string
): { query: PagedQuery<Contact>; contacts: Contact[] | undefined } {
  const api = useApi();
  const { businessId } = useWorkspace();
  const isOnline = useIsOnline();
  const serverSearch = isOnline ? search : "";
  const query = usePagedQuery({
    queryKey: [businessId, "contacts", filter],
    search: serverSearch,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/contacts", {
        path: { businessId },
        query: { ...filter, search: serverSearch, cursor, limit: MAX_PAGE_SIZE },
        signal
      })
  });
  const isMatch = ({ name, email, phone }: Contact): boolean =>
    `${name} ${email} ${phone}`.toLowerCase().includes(search.toLowerCase());
  return { query, contacts: isOnline ? query.data : query.data?.filter(isMatch) };
}

export function useContactQuery(contactId: string): UseQueryResult<Contact> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "contact", contactId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/contacts/{contactId}", {
        path: { businessId, contactId },
        signal
      })
  });
}

export function useContactTags(): string[] {
  const api = useApi();
  const { businessId } = useWorkspace();
  const { data } = useQuery({
    queryKey: [businessId, "contactTags"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/contact-tags", { path: { businessId }, signal })
  });
  return data?.tags ?? [];
}

export function useAddContact(): UseMutationResult<Contact, Error, NewContactInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/contacts", { path: { businessId }, body })
  );
}

export function useEditContact(contactId: string): UseMutationResult<Contact, Error, ContactInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/contacts/{contactId}", {
      path: { businessId, contactId },
      body
    })
  );
}

export function useSetContactArchived(
  contactId: string
): UseMutationResult<Contact, Error, boolean> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(isArchived =>
    api.put("/businesses/{businessId}/contacts/{contactId}/archived", {
      path: { businessId, contactId },
      body: { isArchived }
    })
  );
}
