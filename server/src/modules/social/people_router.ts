import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  getNetworkSummary,
  getPersonProfile,
  listSuggestions,
  searchPeople
} from "./people_service";
import {
  networkSummarySchema,
  personProfileSchema,
  personSchema,
  searchQuerySchema,
  suggestionSchema
} from "./social_schemas";

export const peopleRoutes = [
  defineRoute({
    method: "get",
    path: "/me/people",
    operationId: "searchPeople",
    summary: "List connections and teammates, or search everyone by name or email address",
    access: "signedIn",
    query: searchQuerySchema,
    response: createPageSchema(personSchema),
    handle: ({ context, caller, query }) => searchPeople(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/me/suggestions",
    operationId: "listSuggestions",
    summary: "Suggest teammates and people with mutual connections",
    access: "signedIn",
    response: createPageSchema(suggestionSchema),
    handle: ({ context, caller }) => listSuggestions(context, caller.userId)
  }),
  defineRoute({
    method: "get",
    path: "/me/network",
    operationId: "getNetworkSummary",
    summary: "Count connections, received requests and followed businesses",
    access: "signedIn",
    response: networkSummarySchema,
    handle: ({ context, caller }) => getNetworkSummary(context, caller.userId)
  }),
  defineRoute({
    method: "get",
    path: "/people/{userId}",
    operationId: "getPersonProfile",
    summary: "Get a person's profile",
    access: "signedIn",
    response: personProfileSchema,
    handle: ({ context, caller, params }) => getPersonProfile(context, caller.userId, params.userId)
  })
];
