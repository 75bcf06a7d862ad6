import { serverApi } from './server-api.js';

export const { useChangePasswordMutation, useEditProfileMutation, useOwnAccountQuery, useRequestErasureMutation } =
  serverApi.enhanceEndpoints({ addTagTypes: ['OwnAccount'] }).injectEndpoints({
    endpoints: (build) => ({
      /** `{ user, erasureRequest }` */
      ownAccount: build.query({ query: () => ({ url: '/me' }), providesTags: ['OwnAccount'] }),
      editProfile: build.mutation({ query: (data) => ({ url: '/me', method: 'patch', data }) }),
      changePassword: build.mutation({ query: (data) => ({ url: '/me/password', method: 'post', data }) }),
      requestErasure: build.mutation({
        query: () => ({ url: '/me/erasure-request', method: 'post' }),
        invalidatesTags: ['OwnAccount'],
      }),
    }),
  });
