export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

type CombinedData<Queries extends Record<string, QueryState<unknown>>> = {
  [Name in keyof Queries]: NonNullable<Queries[Name]['data']>;
};

/** Presents several queries as one, for QueryView. It has data once all of them do. */
export function combineQueries<Queries extends Record<string, QueryState<unknown>>>(
  queriesByName: Queries,
): QueryState<CombinedData<Queries>> {
  const queries = Object.values(queriesByName);
  const data = Object.fromEntries(
    Object.entries(queriesByName).map(([name, query]) => [name, query.data]),
  );
  return {
    data: queries.every(query => query.data !== undefined)
      ? (data as CombinedData<Queries>)
      : undefined,
    error: queries.find(query => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
