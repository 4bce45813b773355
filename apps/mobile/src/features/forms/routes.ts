import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    FormList: undefined;
    NewForm: undefined;
    FormDetail: { formId: string };
    EditForm: { formId: string };
    FillForm: { formId: string };
    FormResponse: { responseId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const formsRoutes = {
  FormList: { path: "forms", getComponent: () => loadScreens().FormListScreen, access: "member" },
  NewForm: {
    path: "forms/new",
    getComponent: () => loadScreens().NewFormScreen,
    access: "forms.manage"
  },
  FormDetail: {
    path: "forms/:formId",
    getComponent: () => loadScreens().FormDetailScreen,
    access: "forms.manage"
  },
  EditForm: {
    path: "forms/:formId/edit",
    getComponent: () => loadScreens().EditFormScreen,
    access: "forms.manage"
  },
  FillForm: {
    path: "forms/:formId/fill",
    getComponent: () => loadScreens().FillFormScreen,
    access: "member"
  },
  FormResponse: {
    path: "form-responses/:responseId",
    getComponent: () => loadScreens().FormResponseScreen,
    access: "forms.manage"
  }
} satisfies RouteTable;
