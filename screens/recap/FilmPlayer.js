import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import CannotPlay from "../../components/CannotPlay.js";
import { startPlaying } from "../../hooks/playback";

/** Plays a whole film, with the system's own controls. */
export default function FilmPlayer({ uri }) {
  const [hasFailed, setFailed] = useState(false);
  const waitsForPlay = useReducedMotion();
  const player = useVideoPlayer(uri);

  useEffect(() => {
    if (!waitsForPlay) startPlaying(player);
    const listener = player.addListener("statusChange", ({ status }) =>
      setFailed(status === "error"),
    );
    return () => listener.remove();
  }, [player, waitsForPlay]);

  return (
    <>
      <VideoView
        player={player}
        nativeControls
        playsInline
        surfaceType="textureView"
        style={styles.film}
      />
      {hasFailed && <CannotPlay />}
    </>
  );
}

const styles = StyleSheet.create({
  film: { width: "100%", height: "100%" },
});
