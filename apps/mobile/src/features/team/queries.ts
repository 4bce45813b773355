import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type {
  ActivityCategory,
  InvitationInput,
  MemberAccessInput,
  RoleInput
} from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { MEMBERSHIPS_QUERY_KEY } from "../../services/queryCache";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import type { Command } from "../business/settingsQueries";
import { useAdministrationMutation } from "../business/useAdministrationMutation";
import { useWorkspace } from "../business/workspace";

export type TeamMember = Schemas["TeamMember"];
export type Role = Schemas["Role"];
export type Invitation = Schemas["Invitation"];
export type ActivityEntry = Schemas["ActivityEntry"];

const INVITATIONS_QUERY_KEY = ["invitations"];

export function useTeamQuery(): UseQueryResult<TeamMember[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "team"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/members", { path: { businessId }, signal })
  });
}

export function useRolesQuery(): UseQueryResult<Role[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "roles"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/roles", { path: { businessId }, signal })
  });
}

export function useUserSearchQuery(search: string): PagedQuery<Schemas["UserSummary"]> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["users"],
    search,
    fetchPage: (cursor, signal) => api.get("/users", { query: { search, cursor }, signal })
  });
}

export function useUserSummaryQuery(userId: string): UseQueryResult<Schemas["UserSummary"]> {
  const api = useApi();
  return useQuery({
    queryKey: ["user", userId],
    queryFn: ({ signal }) => api.get("/users/{userId}", { path: { userId }, signal })
  });
}

export function useActivityQuery(
  category: ActivityCategory | undefined
): PagedQuery<ActivityEntry> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "activity", category],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/activity", {
        path: { businessId },
        query: { category, cursor },
        signal
      })
  });
}

export function useInviteMember(): UseMutationResult<{ id: string }, Error, InvitationInput> {
  return useAdministrationMutation((api, businessId, body) =>
    api.post("/businesses/{businessId}/members", { path: { businessId }, body })
  );
}

export function useChangeMemberAccess(membershipId: string): Command<MemberAccessInput> {
  return useAdministrationMutation((api, businessId, body) =>
    api.put("/businesses/{businessId}/members/{membershipId}", {
      path: { businessId, membershipId },
      body
    })
  );
}

export function useRemoveMember(membershipId: string): Command {
  return useAdministrationMutation((api, businessId) =>
    api.delete("/businesses/{businessId}/members/{membershipId}", {
      path: { businessId, membershipId }
    })
  );
}

export function useTransferOwnership(): Command<{ membershipId: string }> {
  return useAdministrationMutation((api, businessId, body) =>
    api.post("/businesses/{businessId}/ownership-transfer", { path: { businessId }, body })
  );
}

export function useCreateRole(): UseMutationResult<Role, Error, RoleInput> {
  return useAdministrationMutation((api, businessId, body) =>
    api.post("/businesses/{businessId}/roles", { path: { businessId }, body })
  );
}

export function useChangeRole(roleId: string): UseMutationResult<Role, Error, RoleInput> {
  return useAdministrationMutation((api, businessId, body) =>
    api.put("/businesses/{businessId}/roles/{roleId}", { path: { businessId, roleId }, body })
  );
}

export function useDeleteRole(roleId: string): Command {
  return useAdministrationMutation((api, businessId) =>
    api.delete("/businesses/{businessId}/roles/{roleId}", { path: { businessId, roleId } })
  );
}

export function useInvitationsQuery(): UseQueryResult<Invitation[]> {
  const api = useApi();
  return useQuery({
    queryKey: INVITATIONS_QUERY_KEY,
    queryFn: ({ signal }) => api.get("/me/invitations", { signal })
  });
}

export function useAnswerInvitation(invitationId: string): Command<boolean> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: isAccepted =>
      api.post("/me/invitations/{invitationId}/answer", {
        path: { invitationId },
        body: { isAccepted }
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY })
  });
}
