export const QUIET_PHONE = { notifications: true, ringing: [], rings: 0, awake: null, dialled: null };

/**
 * The `notifications` and `dialler` services, which only note what they were asked in `conditions`: what is `ringing`,
 * how many `rings` there have been, the notice that keeps the app `awake`, and what was last `dialled`.
 */
export function createPretendPager({ get, set }) {
  const isAllowed = async () => get().notifications;

  return {
    notifications: {
      ask: isAllowed,
      isAllowed,
      // As if the user had allowed them there and come back.
      openSettings: async () => set({ notifications: true }),
      ring: (notification) => set({ ringing: [...get().ringing, notification], rings: get().rings + 1 }),
      silence: (id) => set({ ringing: get().ringing.filter((notification) => notification.id !== id) }),
      async keepAwake(awake) {
        set({ awake });

        return () => set({ awake: null });
      },
    },
    dialler: {
      call: async (number) => set({ dialled: { number } }),
      text: async (number, body) => set({ dialled: { number, body } }),
    },
  };
}
