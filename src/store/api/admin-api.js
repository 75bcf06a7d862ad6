import { serverApi } from './server-api.js';

// One tag for them all: suspending a user can leave an event without a coordinator, and an erasure removes a user.
const TAGS = ['Accounts'];

export const {
  useAccountQuery,
  useAccountsQuery,
  useActOnAccountMutation,
  useDecideErasureMutation,
  useErasureRequestsQuery,
  useGiveCoordinatorMutation,
  useUncoordinatedEventsQuery,
} = serverApi.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints(build) {
    const list = (url, field) =>
      build.query({ query: () => ({ url }), transformResponse: (answer) => answer[field], providesTags: TAGS });

    // A refusal usually means that another admin got there first, so it renews the lists too.
    const action = (urlOf) =>
      build.mutation({
        query: ({ data, ...target }) => ({ url: urlOf(target), method: 'post', data }),
        invalidatesTags: (_answer, error) => (!error || error.fromServer ? TAGS : []),
      });

    return {
      accounts: list('/users', 'users'),
      erasureRequests: list('/erasure-requests', 'erasureRequests'),
      uncoordinatedEvents: list('/uncoordinated-events', 'events'),
      /** `{ user, sessions }` */
      account: build.query({ query: (id) => ({ url: `/users/${id}` }), providesTags: TAGS }),
      actOnAccount: action(({ id, verb }) => `/users/${id}/${verb}`),
      decideErasure: action(({ id, verb }) => `/erasure-requests/${id}/${verb}`),
      giveCoordinator: action(({ id }) => `/events/${id}/coordinator`),
    };
  },
});
