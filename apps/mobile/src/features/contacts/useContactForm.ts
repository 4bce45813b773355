import {
  CONTACT_KINDS,
  DEFAULT_PAYMENT_TERM_DAYS,
  newContactInputSchema,
  type ContactKind,
  type NewContactInput
} from "@tradehall/shared";
import type { UseFormReturn } from "react-hook-form";
import { useSchemaForm } from "../../components/form";
import { useGeneratedId } from "../../services/appRuntime";
import { useWorkspace } from "../business/workspace";

export function useContactForm(values: Partial<NewContactInput>): UseFormReturn<NewContactInput> {
  return useSchemaForm(newContactInputSchema, {
    id: useGeneratedId(),
    name: "",
    kind: "customer",
    phone: "",
    email: "",
    address: "",
    taxNumber: "",
    tags: [],
    paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
    discountPct: "0",
    ...values
  });
}

/** The kinds of contact that the member may add. */
export function useCreatableKinds(): readonly ContactKind[] {
  const { hasPermission } = useWorkspace();
  if (!hasPermission("contacts.create")) return [];
  return hasPermission("contacts.manage") ? CONTACT_KINDS : ["customer"];
}
