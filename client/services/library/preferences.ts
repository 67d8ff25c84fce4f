import { attemptAsync } from "es-toolkit/util";
import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";

import { THEME_CHOICES } from "@/constants/palettes";
import { UNITS } from "@/lib/numbers/units";
import { searchFilterSchema } from "@/lib/search/filter";
import { WEEK_STARTS } from "@/lib/weeks/calendar";

const schema = z.object({
  /** Null follows the phone's region. */
  units: z.catch(z.nullable(z.enum(UNITS)), null),
  theme: z.catch(z.enum(THEME_CHOICES), "system"),
  weekStart: z.catch(z.enum(WEEK_STARTS), "mon"),
  onboardingDone: z.catch(z.boolean(), false),
  lastImportAnchor: z.catch(z.nullable(z.string()), null),
  lastSearch: z.catch(z.nullable(searchFilterSchema), null),
});

export type PreferenceValues = z.infer<typeof schema>;

/** The part of AsyncStorage that preferences need. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const NAMES = Object.keys(schema.shape);
const keyOf = (name: string): string => `beatpath.${name}`;

async function readAll(storage: KeyValueStorage): Promise<PreferenceValues> {
  const entries = NAMES.map(async (name) => {
    const [, value] = await attemptAsync(async (): Promise<unknown> =>
      JSON.parse((await storage.getItem(keyOf(name))) ?? "null"),
    );
    return [name, value];
  });
  return schema.parse(Object.fromEntries(await Promise.all(entries)));
}

/** Each preference has a key of its own, so that damage to one costs no other. */
export class Preferences {
  private constructor(
    private readonly storage: KeyValueStorage,
    readonly values: StoreApi<PreferenceValues>,
  ) {}

  static async load(storage: KeyValueStorage): Promise<Preferences> {
    const stored = await readAll(storage);
    return new Preferences(
      storage,
      createStore(() => stored),
    );
  }

  get<Name extends keyof PreferenceValues>(name: Name): PreferenceValues[Name] {
    return this.values.getState()[name];
  }

  async set<Name extends keyof PreferenceValues>(
    name: Name,
    value: PreferenceValues[Name],
  ): Promise<void> {
    await this.storage.setItem(keyOf(name), JSON.stringify(value));
    this.values.setState({ [name]: value });
  }

  async clear(): Promise<void> {
    await Promise.all(NAMES.map((name) => this.storage.removeItem(keyOf(name))));
    this.values.setState(await readAll(this.storage));
  }
}
