import type { queryOptions } from '@tanstack/react-query';

/** The result of `queryOptions`, for the return type of a query factory. */
export type QueryDefinition<Data> = ReturnType<typeof queryOptions<Data>>;
