import { randomUUID } from "node:crypto";
import type { Answer, FormField, FormFieldType, FormInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { getBusinessForm, saveForm } from "../../src/modules/forms/form_service";
import { recordResponse } from "../../src/modules/forms/response_service";
import { setModuleActive } from "../../src/modules/team/business_settings_service";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";

function buildField(
  type: FormFieldType,
  label: string,
  isRequired: boolean,
  options: string[] = []
): FormField {
  return { id: randomUUID(), type, label, isRequired, options };
}

const FORMS: (Omit<FormInput, "isOpen"> & { responses: Answer[][] })[] = [
  {
    title: "Order a hamper",
    description: "Tell us what you have in mind, and we’ll reply within a day.",
    createsLead: true,
    fields: [
      buildField("shortText", "Your name", true),
      buildField("email", "Email address", true),
      buildField("singleChoice", "Size", true, ["For two", "Family", "Office"]),
      buildField("date", "When do you need it?", false),
      buildField("longText", "Anything else?", false)
    ],
    responses: [
      [
        "Imogen Clarke",
        "imogen@clarke.test",
        "Family",
        null,
        "No nuts, please. It’s for my father’s eightieth."
      ],
      [
        "Dev Malhotra",
        "dev@brunelstudio.test",
        "Office",
        null,
        "Twelve people, three of them vegan."
      ]
    ]
  },
  {
    title: "Opening checks",
    description: "Fill this in before you unlock the door.",
    createsLead: false,
    fields: [
      buildField("number", "Dairy fridge temperature, °C", true),
      buildField("multipleChoice", "Done so far", false, [
        "Dates checked",
        "Floor mopped",
        "Float counted"
      ]),
      buildField("checkbox", "The fire exit is clear", true)
    ],
    responses: []
  }
];

export async function createDemoForms(
  context: ServerContext,
  { grocery: { owner } }: DemoData
): Promise<void> {
  await setModuleActive(context, owner, "forms", true);
  for (const { responses, ...input } of FORMS) {
    const formId = randomUUID();
    await saveForm(context, owner.business.id, formId, { ...input, isOpen: true });
    const form = await getBusinessForm(context.pool, owner.business.id, formId);
    for (const [responseIndex, values] of responses.entries()) {
      const answers = Object.fromEntries(
        form.fields.map((field, index) => [field.id, values[index] ?? null])
      );
      await recordResponse(
        createPastContext(context, responseIndex + 1),
        form,
        { id: randomUUID(), version: form.version, answers },
        null
      );
    }
  }
}
