import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import AccessNotice from "../../components/AccessNotice.js";
import ActionButton from "../../components/ActionButton.js";
import EmptyState from "../../components/EmptyState.js";
import Loading from "../../components/Loading.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { canReadLibrary, useAccess } from "../../stores/access.js";
import { useAlbumImport } from "../../stores/albumImport.js";
import { diaryContext, useDiary } from "../../stores/diary.js";
import { errorText, notify } from "../../stores/feedback.js";
import { GUTTER } from "../../theme/scales.js";
import AlbumCard from "./AlbumCard.js";
import EarlierImports from "./EarlierImports.js";
import PaddedList from "./PaddedList.js";

const inPairs = (items) =>
  items.flatMap((_item, index) => (index % 2 === 0 ? [items.slice(index, index + 2)] : []));

function NoAlbums({ albums, error, onRetry }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <EmptyState icon="alert-circle" tone="danger" title={errorText(error)}>
        <ActionButton label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    );
  }
  if (!albums) return <Loading />;
  return <EmptyState icon="albums" title={t("import.noAlbums")} hint={t("import.noAlbumsHint")} />;
}

export default function AlbumListScreen({ navigation }) {
  const { t } = useTranslation();
  const { access, version, refresh, selectMore, openSettings } = useAccess();
  const journal = useDiary((state) => state.journals.find(({ id }) => id === state.journalId));
  const canRead = canReadLibrary(access);
  const { value: albums, error } = useLoaded(
    useCallback(
      async () => (canRead && version > 0 ? diaryContext().library.albums() : []),
      [canRead, version],
    ),
  );
  const selection = useMemo(
    () => ({ id: null, title: t("import.selectedClips"), version }),
    [t, version],
  );
  const shown = access === "limited" ? [selection] : (albums ?? []);

  function open(album) {
    useAlbumImport.getState().open(album);
    navigation.navigate("AlbumReview");
  }

  const header = (
    <View style={styles.header}>
      {access === "limited" ? (
        <Notice
          icon="images"
          text={t("import.limited")}
          action={{
            label: t("common.openSettings"),
            onPress: () => openSettings().catch(notify.error),
          }}
        />
      ) : (
        <AccessNotice />
      )}
      <EarlierImports />
    </View>
  );

  const footer = (
    <RowGroup>
      {(access === "limited" || (canRead && Platform.OS === "web")) && (
        <Row
          icon="folder-open"
          title={t(access === "limited" ? "access.selectMore" : "import.otherFolder")}
          onPress={() => selectMore().catch(notify.error)}
        />
      )}
      <Row
        icon="download"
        title={t("import.saveAll")}
        hint={t("import.saveAllHint")}
        onPress={() => navigation.navigate("SaveAll", { journalId: journal.id })}
      />
    </RowGroup>
  );

  return (
    <Page
      title={t("import.title")}
      subtitle={t("import.into", { journal: journal?.name })}
      scroll={false}
    >
      <PaddedList
        data={inPairs(shown)}
        keyExtractor={([first]) => String(first.id)}
        renderItem={({ item: pair }) => (
          <View style={styles.pair}>
            {pair.map((album) => (
              <AlbumCard key={album.id} album={album} onPress={() => open(album)} />
            ))}
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          canRead ? (
            <NoAlbums albums={albums} error={error} onRetry={() => refresh({ changed: true })} />
          ) : null
        }
        ListFooterComponent={footer}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 12 },
  pair: { flexDirection: "row", gap: GUTTER, paddingBottom: GUTTER },
});
