import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { t } from "i18next";

import { useLibrary, useToast } from "@/context/contexts";
import type { Sql } from "@/db/database";

export type Change<Input = void> = UseMutationResult<unknown, Error, Input>;

/** Something the runner does. If it fails, a toast says so. */
export function useChange<Input = void>(
  change: (input: Input) => Promise<unknown>,
  failure: string = t("common.saveFailed"),
): Change<Input> {
  const toast = useToast();
  return useMutation({ mutationFn: change, onError: () => toast(failure) });
}

export function useLibraryChange<Input>(
  write: (db: Sql, input: Input) => Promise<void>,
): Change<Input> {
  const { db } = useLibrary();
  return useChange((input: Input) => db.write((sql) => write(sql, input)));
}
