import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { attemptAsync } from "es-toolkit/util";
import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { t } from "i18next";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";

import { FaultPage } from "@/components/basics/FaultPage";
import { Themed } from "@/components/basics/Themed";
import { FONT_FILES } from "@/constants/fonts";
import { LibraryContext, useServices } from "@/context/contexts";
import { connectExpoSqlite } from "@/db/expoSqlite";
import { NewerDatabaseError } from "@/db/migrations";
import { usePreference } from "@/hooks/usePreference";
import { openLibrary } from "@/services/library/library";
import { Preferences } from "@/services/library/preferences";

function InChosenTheme({ children }: PropsWithChildren): ReactElement {
  return <Themed theme={usePreference("theme")}>{children}</Themed>;
}

/** Opens what the app has stored. The splash screen stays until then, so no other theme flashes. */
export function Startup({ children }: PropsWithChildren): ReactElement | null {
  const { health } = useServices();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ["startup"],
    async queryFn() {
      const fonts = attemptAsync(() => loadFonts(FONT_FILES));
      try {
        const preferences = await Preferences.load(AsyncStorage);
        return await openLibrary(await connectExpoSqlite(), preferences, health);
      } catch (cause) {
        console.error("The library did not open", cause);
        throw cause;
      } finally {
        await fonts;
      }
    },
  });
  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (data) {
    return (
      <LibraryContext value={data}>
        <InChosenTheme>{children}</InChosenTheme>
      </LibraryContext>
    );
  }
  if (isPending) return null;

  const fault = error instanceof NewerDatabaseError ? "newer" : "unopened";
  return (
    <Themed theme="system">
      <FaultPage
        title={t(`startup.${fault}.title`)}
        text={t(`startup.${fault}.body`)}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    </Themed>
  );
}
