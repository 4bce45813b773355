import { SITE_ACCENT_COLORS, SITE_ACCENTS, siteInputSchema, suggestSlug } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, Icon, Row, Section, Text, Touchable } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { radius, size } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useSaveSite, useWebsite, type Website } from "../queries";

function SiteSettingsForm({ website: { site, baseUrl } }: { website: Website }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { business } = useWorkspace();
  const saveSite = useSaveSite();
  const form = useSchemaForm(
    siteInputSchema,
    site ?? { slug: suggestSlug(business.name), accent: "green" }
  );
  const { control } = form;
  const slug = useWatch({ control, name: "slug" });
  const { field } = useController({ control, name: "accent" });
  return (
    <FormScreen
      title={t("website.settings")}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => saveSite.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormTextField
          control={control}
          name="slug"
          label={t("website.siteSlug")}
          hint={baseUrl + slug}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Section title={t("website.accent")}>
        <Card>
          <Row role="radiogroup" justify="space-between">
            {SITE_ACCENTS.map(accent => (
              <Touchable
                key={accent}
                role="radio"
                aria-checked={accent === field.value}
                aria-label={t(`website.accents.${accent}`)}
                onPress={() => field.onChange(accent)}
                style={[styles.swatch, { backgroundColor: SITE_ACCENT_COLORS[accent] }]}
              >
                {accent === field.value && <Icon name="check" color="onMedia" />}
              </Touchable>
            ))}
          </Row>
        </Card>
      </Section>
      <Text variant="secondary">{t(site ? "website.settingsNote" : "website.setUpNote")}</Text>
    </FormScreen>
  );
}

export function SiteSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("website.settings")} query={useWebsite()}>
      {website => <SiteSettingsForm website={website} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center"
  }
});
