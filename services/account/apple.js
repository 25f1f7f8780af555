import * as Apple from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { failure } from "../../utils/errors.js";

export const apple = {
  isAvailable: () => Apple.isAvailableAsync(),

  /**
   * Shows Apple's sheet. Apple signs the nonce's hash into the token, and Firebase accepts the token
   * only with the nonce itself, so a stolen token cannot be replayed.
   */
  async authorise() {
    const rawNonce = randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    try {
      const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
      const granted = await Apple.signInAsync({ requestedScopes, nonce });
      return { idToken: granted.identityToken, rawNonce, code: granted.authorizationCode };
    } catch (error) {
      if (error.code === "ERR_REQUEST_CANCELED") throw failure("cancelled", "Cancelled.");
      throw failure("signInRefused", "Apple did not sign the user in.");
    }
  },
};
