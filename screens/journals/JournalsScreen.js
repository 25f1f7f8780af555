import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import Field from "../../components/Field.js";
import Page from "../../components/Page.js";
import { diaryContext, useDiary } from "../../stores/diary.js";
import { GUTTER } from "../../theme/scales.js";
import DeletedJournals from "./DeletedJournals.js";
import JournalCard from "./JournalCard.js";
import JournalSheet from "./JournalSheet.js";
import { useNameForm } from "./useNameForm.js";

export default function JournalsScreen({ navigation }) {
  const { t } = useTranslation();
  const journals = useDiary((state) => state.journals);
  const selectJournal = useDiary((state) => state.selectJournal);
  const [editingId, setEditingId] = useState(null);
  const editing = journals.find(({ id }) => id === editingId);

  const form = useNameForm("", async (name) => {
    await diaryContext().book.createJournal({ name });
    Keyboard.dismiss();
  });

  function showOnCalendar() {
    selectJournal(editingId);
    navigation.popTo("Calendar");
  }

  return (
    <Page title={t("journals.title")}>
      <Field
        {...form.field}
        label={t("journals.new")}
        trailing={
          <ActionButton label={t("journals.create")} disabled={form.busy} onPress={form.submit} />
        }
      />
      <View style={styles.cards}>
        {journals.map((journal) => (
          <JournalCard
            key={journal.id}
            journal={journal}
            onPress={() => setEditingId(journal.id)}
          />
        ))}
      </View>
      <DeletedJournals />
      {editing && (
        <JournalSheet
          journal={editing}
          isLast={journals.length === 1}
          onShow={showOnCalendar}
          onClose={() => setEditingId(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: GUTTER, marginTop: 8 },
});
