export const startPlaying = (player) => player.play();

/** A phone's player reports a picture that it cannot decode as an error, so a ready one has one. */
export const showsPicture = () => true;

/** On a phone expo-video frees a player's decoder by itself, when the player is released. */
export function unloadVideo() {}
