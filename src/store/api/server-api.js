import { createApi } from '@reduxjs/toolkit/query/react';

/**
 * What is read or done online only. Each area injects its endpoints from a file beside this one; a query returns an
 * axios request, and an error is `{ code, ... }`. Nothing here is persisted.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  async baseQuery(request, { extra, signal }) {
    try {
      const { data, status } = await extra.http.request({ ...request, signal });
      // A captive portal says 200 to anything, with a page of its own.
      const isOurs = status === 204 || typeof data === 'object' || request.responseType;

      return isOurs ? { data } : { error: { code: 'unexpected_answer', status } };
    } catch (failure) {
      return { error: { ...failure } };
    }
  },
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
