import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../src/context";
import {
  getAgreement,
  saveAgreement,
  signAsMember
} from "../../src/modules/agreements/agreement_service";
import { setModuleActive } from "../../src/modules/team/business_settings_service";
import type { DemoData } from "./demo_data";
import { uploadPdf } from "./files";

const AGREEMENTS = [
  {
    title: "Market Hall stall licence",
    recipientName: "Helen Ward",
    recipientEmail: "helen@markethall.test",
    isSigned: true
  },
  {
    title: "Weekly fruit box supply",
    recipientName: "Northside School",
    recipientEmail: "bursar@northside.test",
    isSigned: false
  }
];

export async function createDemoAgreements(
  context: ServerContext,
  { grocery: { owner } }: DemoData
): Promise<void> {
  await setModuleActive(context, owner, "projects", true);
  for (const { isSigned, ...agreement } of AGREEMENTS) {
    const agreementId = randomUUID();
    const file = await uploadPdf(context, owner.userId, `${agreement.title}.pdf`, [
      agreement.title,
      `Between ${owner.business.name} and ${agreement.recipientName}.`
    ]);
    await saveAgreement(context, owner, agreementId, {
      ...agreement,
      message: "As we discussed.",
      mediaId: file.id,
      projectId: null
    });
    if (isSigned)
      await signAsMember(
        context,
        owner,
        agreementId,
        (await getAgreement(context, owner, agreementId)).fileHash
      );
  }
}
