import { serverApi } from './server-api.js';

export const { useEarlierCareQuery, useLazyParticipantByTagQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    participantByTag: build.query({
      query: ({ eventId, uid }) => ({ url: `/participants/by-tag/${uid}`, params: { eventId } }),
      transformResponse: ({ participant }) => participant,
    }),

    earlierCare: build.query({
      query: (participantId) => ({ url: `/participants/${participantId}/care` }),
      // In seconds. The signal that there was at the scan may be gone by the time a drug is given.
      keepUnusedDataFor: 3600,
    }),
  }),
});
