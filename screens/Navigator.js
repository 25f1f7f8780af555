import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplash } from "expo-splash-screen";
import { useCallback, useEffect } from "react";
import { todayKey } from "../diary/days.js";
import { usePalette } from "../hooks/usePalette.js";
import { diaryContext, useDiary } from "../stores/diary.js";
import { usePreferences } from "../stores/preferences.js";
import { useSession } from "../stores/session.js";
import { useStartup } from "../stores/startup.js";
import { settleTodayLink, useTodayLink } from "../stores/todayLink.js";
import { routes as account } from "./account/routes.js";
import { routes as signedOutRoutes } from "./auth/routes.js";
import { routes as autofill } from "./autofill/routes.js";
import { routes as calendar } from "./calendar/routes.js";
import { routes as capture } from "./capture/routes.js";
import DiaryNotOpened from "./DiaryNotOpened.js";
import { routes as importing } from "./import/routes.js";
import { routes as journals } from "./journals/routes.js";
import { routes as preview } from "./preview/routes.js";
import { routes as recap } from "./recap/routes.js";
import { routes as reminders } from "./reminders/routes.js";
import { routes as stats } from "./stats/routes.js";

const Stack = createNativeStackNavigator();

const DIARY_ROUTES = [
  calendar,
  preview,
  capture,
  autofill,
  importing,
  recap,
  stats,
  journals,
  reminders,
  account,
].flat();

export default function Navigator() {
  const palette = usePalette();
  const { isLoaded, rtl } = usePreferences();
  const isSignedOut = useSession((state) => state.status === "signedOut");
  const hasFailed = useDiary((state) => state.status === "failed");
  const userId = useDiary((state) => state.context?.userId);
  const firstScreen = useStartup((state) => state.firstScreen);
  const isReady = isLoaded && (isSignedOut || hasFailed || firstScreen !== null);

  const navigation = useNavigationContainerRef();

  const followTodayLink = useCallback(() => {
    if (!useTodayLink.getState().isWaiting || !navigation.isReady()) return;
    settleTodayLink();
    if (!isSignedOut) navigation.navigate("ClipPicker", { dayKey: todayKey(diaryContext().clock) });
  }, [navigation, isSignedOut]);

  useEffect(() => useTodayLink.subscribe(followTodayLink), [followTodayLink]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (hasFailed) return <DiaryNotOpened />;
  const base = palette.isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={userId}
      ref={navigation}
      onReady={followTodayLink}
      direction={rtl ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
    >
      <Stack.Navigator
        initialRouteName={isSignedOut ? "Welcome" : firstScreen}
        screenOptions={{ headerShown: false, animation: "slide_from_right" }}
      >
        {(isSignedOut ? signedOutRoutes : DIARY_ROUTES).map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
