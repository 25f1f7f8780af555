import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionButton from "../../components/ActionButton.js";
import Chip from "../../components/Chip.js";
import ChipRow from "../../components/ChipRow.js";
import Field from "../../components/Field.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Sheet from "../../components/Sheet.js";
import { JOURNAL_COLORS } from "../../diary/journals.js";
import { useFilledDays } from "../../hooks/useFilledDays.js";
import { diaryContext } from "../../stores/diary.js";
import { ask, notify } from "../../stores/feedback.js";
import { useNameForm } from "./useNameForm.js";

export default function JournalSheet({ journal, isLast, onShow, onClose }) {
  const { t } = useTranslation();
  const filledDays = useFilledDays(journal.id);
  const [color, setColor] = useState(journal.color);
  const form = useNameForm(journal.name, async (name) => {
    await diaryContext().book.updateJournal(journal.id, { name, color });
    onClose();
  });

  /** Resolves to whether it closed. */
  async function close() {
    const isChanged = form.name !== journal.name || color !== journal.color;
    const question = {
      title: t("editor.discardTitle"),
      confirm: t("editor.discard"),
      cancel: t("editor.keepEditing"),
      danger: true,
    };
    if (isChanged && !(await ask(question))) return false;
    onClose();
    return true;
  }

  async function confirmDelete() {
    const confirmed = await ask({
      icon: "trash-outline",
      title: t("journals.deleteTitle", { name: journal.name }),
      text: t("journals.deleteText", { count: filledDays.size }),
      confirm: t("common.delete"),
      danger: true,
    });
    if (confirmed) diaryContext().book.deleteJournal(journal.id).then(onClose, notify.error);
  }

  return (
    <Sheet
      title={journal.name}
      subtitle={t("common.days", { count: filledDays.size })}
      onClose={close}
    >
      <Field {...form.field} label={t("journals.name")} />
      <ChipRow wrap>
        {Object.entries(JOURNAL_COLORS).map(([name, value]) => (
          <Chip
            key={name}
            label={t(`journals.colors.${name}`)}
            dot={value}
            selected={value === color}
            onPress={() => setColor(value)}
          />
        ))}
      </ChipRow>
      <ActionButton label={t("common.save")} busy={form.busy} onPress={form.submit} />
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={t("journals.open")}
          onPress={async () => (await close()) && onShow()}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t("journals.delete")}
          hint={isLast ? t("errors.lastJournal") : undefined}
          disabled={isLast}
          onPress={confirmDelete}
        />
      </RowGroup>
    </Sheet>
  );
}
