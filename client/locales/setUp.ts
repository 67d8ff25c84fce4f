import { init } from "i18next";

import translation from "./en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void init({
  lng: "en",
  resources: { en: { translation } },
  // Strings go into text views, never into markup.
  interpolation: { escapeValue: false },
});
