import { useTranslation } from "react-i18next";
import { notify } from "../stores/feedback.js";
import { chooseLanguage, LANGUAGES, usePreferences } from "../stores/preferences.js";
import ChoiceRow from "./ChoiceRow.js";
import Sheet from "./Sheet.js";

/** The current language's own name, for the pill or row that opens the sheet. */
export const useLanguageName = () =>
  usePreferences((state) => LANGUAGES.find(({ code }) => code === state.language).name);

export default function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  const chosen = usePreferences((state) => state.chosenLanguage);
  function choose(code) {
    onClose();
    chooseLanguage(code).catch(notify.error);
  }
  return (
    <Sheet title={t("language.title")} onClose={onClose}>
      {[{ code: null, name: t("language.device") }, ...LANGUAGES].map(({ code, name }) => (
        <ChoiceRow
          key={name}
          label={name}
          selected={code === chosen}
          onPress={() => choose(code)}
        />
      ))}
    </Sheet>
  );
}
