import { MAX_ANSWER_LENGTHS } from "@tradehall/shared";
import { Eta } from "eta";
import { getTranslator } from "../../i18n/translator";
import { HONEYPOT_FIELD, type FormView } from "./visitor_submission";

const INPUT_ATTRIBUTES = {
  shortText: `type="text" maxlength="${MAX_ANSWER_LENGTHS.shortText}"`,
  number: 'type="number" step="any"',
  date: 'type="date"',
  email: 'type="email" autocomplete="email"',
  phone: 'type="tel" autocomplete="tel"'
};

export const FORM_STYLES = `
.form { display: grid; gap: 20px; padding: clamp(20px, 5vw, 36px); border-radius: 24px; background: var(--surface); }
.form form, .question { display: grid; gap: 20px; min-width: 0; }
.question { gap: 8px; padding: 0; border: 0; }
.question > label:first-child:not(.option), legend { padding: 0; font-weight: 600; }
legend { margin-bottom: 8px; }
.form small { color: var(--secondary); font-size: 14px; font-weight: 400; }
.form input:not([type=radio], [type=checkbox]), textarea { width: 100%; min-height: 52px; padding: 12px 16px; font: inherit;
  color: inherit; background: var(--page); border: 1px solid var(--outline); border-radius: 14px; }
.option { display: flex; align-items: center; gap: 12px; min-height: 36px; }
.option input { flex: none; width: 22px; height: 22px; accent-color: var(--accent); }
.error { color: var(--danger); font-weight: 600; }
.notice { padding: 16px; border-radius: 14px; font-weight: 600; background: var(--page); border-left: 4px solid var(--accent); }
.form button { min-height: 52px; padding: 0 32px; border: 0; border-radius: 999px; font: inherit; font-weight: 700;
  color: #FFFFFF; background: var(--accent); cursor: pointer; }
.form button:disabled { opacity: 0.45; cursor: default; }
.trap { display: none; }`;

// `<%= %>` escapes; `<%~ %>` does not, and holds only constants.
const eta = new Eta();

eta.loadTemplate(
  "@label",
  `<%= it.label %><% if (!it.isRequired) { %> <small><%= it.t("form.optional") %></small><% } %>`
);

eta.loadTemplate(
  "@question",
  `<% const { field, answer, error } = it; const required = field.isRequired ? " required" : "" %>
<% if (field.type === "singleChoice" || field.type === "multipleChoice") { %>
<fieldset class="question"><legend><%~ include("@label", field) %></legend>
  <% for (const option of field.options) { %>
  <label class="option"><input name="<%= field.id %>" value="<%= option %>" <%~ field.type === "singleChoice" ? 'type="radio"' + required : 'type="checkbox"' %><%~ [answer].flat().includes(option) ? " checked" : "" %>><%= option %></label>
  <% } %>
  <% if (error) { %><p class="error" role="alert"><%= error %></p><% } %>
</fieldset>
<% } else { %>
<div class="question">
  <% if (field.type === "checkbox") { %>
  <label class="option"><input type="checkbox" name="<%= field.id %>"<%~ required %><%~ answer ? " checked" : "" %>><%= field.label %></label>
  <% } else { %>
  <label for="field-<%= field.id %>"><%~ include("@label", field) %></label>
  <% if (field.type === "longText") { %>
  <textarea id="field-<%= field.id %>" name="<%= field.id %>" rows="4" maxlength="${MAX_ANSWER_LENGTHS.longText}"<%~ required %>><%= answer ?? "" %></textarea>
  <% } else { %>
  <input id="field-<%= field.id %>" name="<%= field.id %>" <%~ it.inputAttributes %> value="<%= answer ?? "" %>"<%~ required %>>
  <% } } %>
  <% if (error) { %><p class="error" role="alert"><%= error %></p><% } %>
</div>
<% } %>`
);

eta.loadTemplate(
  "@form",
  `<% const { view } = it %>
<section class="form" id="form">
  <div><h2><%= view.title %></h2><% if (view.description) { %><p class="secondary"><%= view.description %></p><% } %></div>
  <% if (it.notice) { %><p class="notice" role="status"><%= it.notice %></p><% } %>
  <% if (view.status === "open" || view.status === "busy") { %>
  <form method="post" action="<%= it.actionUrl ?? "" %>#form">
    <input type="hidden" name="responseId" value="<%= view.responseId %>"><input type="hidden" name="version" value="<%= view.version %>">
    <input class="trap" name="${HONEYPOT_FIELD}" tabindex="-1" autocomplete="off">
    <% for (const field of view.fields) { %>
    <%~ include("@question", { field, answer: view.answers[field.id], error: view.errorsByFieldId[field.id], inputAttributes: it.attributesByType[field.type] }) %>
    <% } %>
    <button<%~ it.actionUrl ? "" : " disabled" %>><%= it.t("form.send") %></button>
  </form>
  <% } %>
</section>`
);

/** A null `actionUrl` shows a form that cannot be sent. */
export function renderFormHtml(view: FormView, actionUrl: string | null, locale: string): string {
  const t = getTranslator(locale);
  const notice = view.status !== "open" && t(`form.notices.${view.status}`);
  return eta.render("@form", { t, view, actionUrl, notice, attributesByType: INPUT_ATTRIBUTES });
}
