import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useLibrary } from "@/context/contexts";
import type { Sql } from "@/db/database";

export const LIBRARY_QUERIES = ["library"];

/** Reads the database, and again after every write. `read` also gets its own last result. */
export function useLibraryQuery<Data, Selected = Data>(
  key: unknown[],
  read: (db: Sql, last: Data | undefined) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data, Error, Selected>, "gcTime" | "select" | "subscribed">,
): UseQueryResult<Selected> {
  const { db } = useLibrary();
  return useQuery<Data, Error, Selected>({
    queryKey: [...LIBRARY_QUERIES, ...key],
    queryFn: ({ client, queryKey }) => db.read((sql) => read(sql, client.getQueryData(queryKey))),
    placeholderData: keepPreviousData,
    ...options,
  });
}
