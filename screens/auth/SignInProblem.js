import { View } from "react-native";
import Notice from "../../components/Notice.js";
import { errorText } from "../../stores/feedback.js";
import { useSignIn } from "../../stores/signIn.js";

/** The text to show under a field, if the last step failed with `code`. */
export function useFieldError(code) {
  const problem = useSignIn((state) => state.problem);
  return problem?.code === code ? errorText(problem) : undefined;
}

/** Why the last step failed, unless it is the error `except`, which a field shows. */
export default function SignInProblem({ except = "" }) {
  const problem = useSignIn((state) => state.problem);
  if (!problem || problem.code === except) return null;
  return (
    <View role="alert">
      <Notice icon="alert-circle" tone="danger" text={errorText(problem)} />
    </View>
  );
}
