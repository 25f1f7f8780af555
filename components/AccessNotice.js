import { useTranslation } from "react-i18next";
import { useAccess } from "../stores/access.js";
import { notify } from "../stores/feedback.js";
import ActionButton from "./ActionButton.js";
import EmptyState from "./EmptyState.js";
import Notice from "./Notice.js";

const STATES = {
  undetermined: { icon: "images", button: "access.allow", remedy: "request" },
  limited: { icon: "images", button: "access.selectMore", remedy: "selectMore" },
  denied: {
    icon: "lock-closed",
    tone: "warning",
    button: "common.openSettings",
    remedy: "openSettings",
  },
};

/**
 * Says what keeps the library out of reach, with the button that mends it, and is nothing with full
 * access. `alone` is for a page that has nothing else to show.
 */
export default function AccessNotice({ alone, style }) {
  const { t } = useTranslation();
  const access = useAccess((state) => state.access);
  if (!STATES[access]) return null;
  const { icon, tone, button, remedy } = STATES[access];
  const text = t(`access.${access}`);
  const action = {
    label: t(button),
    onPress: () => useAccess.getState()[remedy]().catch(notify.error),
  };
  return alone ? (
    <EmptyState icon={icon} tone={tone} title={text}>
      <ActionButton {...action} />
    </EmptyState>
  ) : (
    <Notice icon={icon} tone={tone} text={text} action={action} style={style} />
  );
}
