import type { RouteTable } from "../../navigation/types";
import { EditFormScreen } from "./screens/EditFormScreen";
import { FillFormScreen } from "./screens/FillFormScreen";
import { FormDetailScreen } from "./screens/FormDetailScreen";
import { FormListScreen } from "./screens/FormListScreen";
import { FormResponseScreen } from "./screens/FormResponseScreen";
import { NewFormScreen } from "./screens/NewFormScreen";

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

export const formsRoutes = {
  FormList: { path: "forms", component: FormListScreen, access: "member" },
  NewForm: { path: "forms/new", component: NewFormScreen, access: "forms.manage" },
  FormDetail: { path: "forms/:formId", component: FormDetailScreen, access: "forms.manage" },
  EditForm: { path: "forms/:formId/edit", component: EditFormScreen, access: "forms.manage" },
  FillForm: { path: "forms/:formId/fill", component: FillFormScreen, access: "member" },
  FormResponse: {
    path: "form-responses/:responseId",
    component: FormResponseScreen,
    access: "forms.manage"
  }
} satisfies RouteTable;
