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
export function useLibraryQuery<Data>(
  key: unknown[],
  read: (db: Sql, last: Data | undefined) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "enabled" | "gcTime" | "subscribed">,
): UseQueryResult<Data> {
  const { db } = useLibrary();
  return useQuery<Data>({
    queryKey: [...LIBRARY_QUERIES, ...key],
    queryFn: ({ client, queryKey }) => db.read((sql) => read(sql, client.getQueryData(queryKey))),
    placeholderData: keepPreviousData,
    ...options,
  });
}
