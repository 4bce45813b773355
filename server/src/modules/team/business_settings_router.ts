import {
  activationInputSchema,
  businessClosureInputSchema,
  businessSettingsInputSchema,
  locationInputSchema,
  newLocationInputSchema,
  OPTIONAL_MODULES
} from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import {
  changeBusinessSettings,
  closeBusiness,
  setModuleActive
} from "./business_settings_service";
import { addLocation, editLocation, setLocationArchived } from "./location_service";
import { activateProPlan, getPlanStatus } from "./plan_service";
import { planStatusSchema } from "./team_schemas";

export const businessSettingsRoutes = [
  defineRoute({
    method: "get",
    path: "/time-zones",
    operationId: "listTimeZones",
    summary: "List IANA time zone names",
    access: "signedIn",
    response: z.array(z.string()),
    handle: async () => Intl.supportedValuesOf("timeZone")
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/settings",
    operationId: "changeBusinessSettings",
    summary: "Set the business's details, tax, stock and numbering settings",
    access: "business.manage",
    body: businessSettingsInputSchema,
    handle: ({ context, member, body }) => changeBusinessSettings(context, member, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/modules/{module}",
    operationId: "setModuleActive",
    summary: "Activate or deactivate a module, keeping its data",
    access: "business.own",
    params: z.object({ module: z.enum(OPTIONAL_MODULES) }),
    body: z.object({ isActive: z.boolean() }),
    handle: ({ context, member, params, body }) =>
      setModuleActive(context, member, params.module, body.isActive)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/locations",
    operationId: "addLocation",
    summary: "Add a location, within the plan's limit",
    access: "business.manage",
    body: newLocationInputSchema,
    handle: ({ context, member, body }) => addLocation(context, member, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/locations/{locationId}",
    operationId: "editLocation",
    summary: "Set a location's name and address",
    access: "business.manage",
    body: locationInputSchema,
    handle: ({ context, member, params, body }) =>
      editLocation(context, member, params.locationId, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/locations/{locationId}/archived",
    operationId: "setLocationArchived",
    summary: "Archive or restore a location",
    access: "business.manage",
    body: z.object({ isArchived: z.boolean() }),
    handle: ({ context, member, params, body }) =>
      setLocationArchived(context, member, params.locationId, body.isArchived)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/plan",
    operationId: "getPlanStatus",
    summary: "Get the plan, its usage and the upgrade contact",
    access: "member",
    response: planStatusSchema,
    handle: ({ context, member }) => getPlanStatus(context, member)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/plan/activation",
    operationId: "activateProPlan",
    summary: "Redeem an activation code for the Pro plan",
    access: "business.own",
    body: activationInputSchema,
    handle: ({ context, member, body }) => activateProPlan(context, member, body.code)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/closure",
    operationId: "closeBusiness",
    summary: "Close the business, ending every membership",
    access: "business.own",
    body: businessClosureInputSchema,
    handle: ({ context, member, body }) => closeBusiness(context, member, body.name)
  })
];
