import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Look,
  AppleAuthenticationButtonType as Wording,
} from "expo-apple-authentication";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "../../hooks/usePalette.js";
import { offersApple, signInWithApple } from "../../stores/signIn.js";
import { radii } from "../../theme/scales.js";

/** Apple's own button, where the phone offers Sign in with Apple. */
export default function AppleButton() {
  const { isDark } = usePalette();
  const [isOffered, setOffered] = useState(false);
  useEffect(() => {
    offersApple().then(setOffered);
  }, []);

  if (!isOffered) return null;
  return (
    <AppleAuthenticationButton
      buttonType={Wording.CONTINUE}
      buttonStyle={isDark ? Look.WHITE : Look.BLACK}
      cornerRadius={radii.field}
      onPress={signInWithApple}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: 50 },
});
