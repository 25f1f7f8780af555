import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import AssetStill from "../../components/AssetStill.js";
import CollectionCard from "../../components/CollectionCard.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import { diaryContext } from "../../stores/diary.js";

const COVERS = 3;

export default function AlbumCard({ album, onPress }) {
  const { t } = useTranslation();
  const { value: newest } = useLoaded(
    useCallback(() => diaryContext().library.page({ albumId: album.id, limit: COVERS }), [album]),
  );
  const covers = newest?.assets.slice(0, COVERS) ?? [];
  return (
    <CollectionCard
      icon="albums"
      title={album.title}
      hint={album.count ? t("import.items", { count: album.count }) : ""}
      pictures={covers.map((asset) => (
        <AssetStill key={asset.id} asset={asset} />
      ))}
      onPress={onPress}
    />
  );
}
