import { serverApi } from './server-api.js';

// Verifying hashes every entry ever made, which after some years outlasts an ordinary request.
const VERIFY_TIMEOUT_MS = 120_000;

export const { useLogInfiniteQuery, useLogNamesQuery, useVerifyLogsMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    log: build.infiniteQuery({
      query: ({ pageParam, queryArg: { url, ...search } }) => ({
        url,
        params: { ...search, ...(pageParam && { cursor: pageParam }) },
      }),
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({ cursor }) => cursor,
        refetchCachedPages: false,
      },
      keepUnusedDataFor: 0,
    }),
    /** `{ people, participants }` */
    logNames: build.query({ query: () => ({ url: '/audit/names' }) }),
    // A mutation, so that no verdict is ever taken from a cache.
    verifyLogs: build.mutation({ query: (params) => ({ url: '/audit/verify', params, timeout: VERIFY_TIMEOUT_MS }) }),
  }),
});
