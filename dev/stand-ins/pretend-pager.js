export const QUIET_PHONE = { notifications: true, ringing: [], rings: 0, told: [], awake: null, dialled: null };

/**
 * The `notifications` and `dialler` services, which only note what they were asked in `conditions`: what is `ringing`,
 * how many `rings` there have been, what the user is `told`, the notice that keeps the app `awake`, and what was last
 * `dialled`.
 */
export function createPretendPager({ get, set }) {
  const isAllowed = async () => get().notifications;
  const without = (id, shown) => shown.filter((notification) => notification.id !== id);

  return {
    notifications: {
      ask: isAllowed,
      isAllowed,
      // As if the user had allowed them there and come back.
      openSettings: async () => set({ notifications: true }),
      ring: (notification) => set({ ringing: [...get().ringing, notification], rings: get().rings + 1 }),
      tell: (notification) => set({ told: [...get().told, notification] }),
      silence: (id) => set({ ringing: without(id, get().ringing), told: without(id, get().told) }),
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
