import { serverApi } from './server-api.js';

export const { useRevisionsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Every revision of a record, oldest first. Whatever comes beside `id` asks again when it changes. */
    revisions: build.query({
      query: ({ id }) => ({ url: `/interventions/${id}` }),
      transformResponse: ({ revisions }) => revisions,
    }),
  }),
});
