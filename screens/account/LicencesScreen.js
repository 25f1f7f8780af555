import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import projects from "../../assets/licences.json";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { notify } from "../../stores/feedback.js";

export default function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("account.licences")}>
      <AppText tone="supporting">{t("licences.intro")}</AppText>
      <RowGroup>
        {projects.map(({ names: [name, ...others], licence, copyright, source }) => (
          <Row
            key={name}
            role="link"
            title={name}
            hint={[licence, copyright, others.join(", ")].filter(Boolean).join(" · ")}
            trailing={<Icon name="open-outline" size={16} tone="hint" />}
            onPress={() => Linking.openURL(source).catch(notify.error)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
