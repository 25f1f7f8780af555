/** Route params must be plain data, so each editor's answer comes back through this. */
const answers = new WeakMap();

/** Opens the editor on a proposed moment. Resolves to the changed one, or null if the user left. */
export function adjustMoment(navigation, proposed) {
  const moment = { ...proposed };
  return new Promise((resolve) => {
    answers.set(moment, resolve);
    navigation.navigate("ClipEditor", { mode: "adjust", dayKey: moment.dayKey, moment });
  });
}

/** Only the first answer counts. */
export const answerAdjustment = (moment, answer) => answers.get(moment)?.(answer);
