import { findButton } from "../../support/device";

const inAgreements = { login: "Owner", path: "/agreements" };

export const captures = [
  { name: "agreement-list", route: "AgreementList", ...inAgreements },
  { name: "agreement-new", route: "NewAgreement", login: "Owner", path: "/agreements/new" },
  {
    name: "agreement",
    route: "Agreement",
    ...inAgreements,
    prepare: page => findButton(page, /^Market Hall stall/).click()
  },
  {
    name: "agreement-edit",
    route: "EditAgreement",
    ...inAgreements,
    async prepare(page) {
      await findButton(page, /^Weekly fruit/).click();
      await findButton(page, "Edit agreement").click();
    }
  }
];
