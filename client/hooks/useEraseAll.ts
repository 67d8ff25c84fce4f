import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";

import { useLibrary, useServices } from "@/context/contexts";

import { useChange, type Change } from "./useChange";
import { LIBRARY_QUERIES } from "./useLibraryQuery";

export function useEraseAll(): Change {
  const { erase } = useLibrary();
  const { map, photos } = useServices();
  const client = useQueryClient();
  return useChange(async () => {
    await erase(() => Promise.all([map.erase(), photos.erase()]));
    client.removeQueries({ queryKey: LIBRARY_QUERIES });
    client.removeQueries({ type: "inactive" });
  }, t("settings.eraseFailed"));
}
