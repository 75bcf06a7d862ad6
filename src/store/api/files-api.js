import { serverApi } from './server-api.js';

// A 100 kbit/s link, and the time that a busy server takes over the largest list.
const THIN_LINK_BYTES_PER_MS = 12.5;
const READING_MS = 60_000;

function upload(url, file, fields = {}) {
  const data = new FormData();

  for (const [name, value] of Object.entries(fields)) data.append(name, JSON.stringify(value));
  data.append('file', file);

  return { url, method: 'POST', data, timeout: READING_MS + Math.ceil(file.size / THIN_LINK_BYTES_PER_MS) };
}

export const { useDeleteHistoriesMutation, useSendCourseMutation, useSendStartListMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      /** `choices` may hold a `sheet`, `columns` and an `encoding`. */
      sendStartList: build.mutation({
        query: ({ eventId, file, choices, preview }) => ({
          ...upload(`/events/${eventId}/participants/import`, file, choices),
          params: { preview },
        }),
      }),
      sendCourse: build.mutation({ query: ({ eventId, file }) => upload(`/events/${eventId}/course`, file) }),
      deleteHistories: build.mutation({
        query: (eventId) => ({ url: `/events/${eventId}/histories`, method: 'DELETE' }),
      }),
    }),
  });
