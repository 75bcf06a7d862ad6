import { serverApi } from './server-api.js';

export const { useReportQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Whatever comes beside `eventId` asks again when it changes. */
    report: build.query({ query: ({ eventId }) => ({ url: `/events/${eventId}/report` }) }),
  }),
});
