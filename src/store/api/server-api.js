import { createApi } from '@reduxjs/toolkit/query/react';

/**
 * What is read or done online only. Each area injects its endpoints from a file beside this one; a query returns an
 * axios request, and an error is `{ code, ... }`. Nothing here is persisted.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  async baseQuery(request, { extra, signal }) {
    try {
      const { data } = await extra.http.request({ ...request, signal });

      return { data };
    } catch (failure) {
      return { error: { ...failure } };
    }
  },
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
