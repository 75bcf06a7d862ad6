import alarmUrl from '../../android/app/src/main/res/raw/alarm.wav';
import { conditions } from './conditions.js';
import { createPretendPager } from './pretend-pager.js';

const alarm = Object.assign(new Audio(), { loop: true, preload: 'none', src: alarmUrl, volume: 0.15 });

// Left over when the page was closed on duty.
if (conditions.get().awake) conditions.set({ awake: null });

conditions.subscribe((now, before) => {
  // A browser refuses to play until its page has been touched.
  if (now.notifications && now.rings > before.rings) alarm.play().catch(() => {});
  if (now.ringing.length === 0) alarm.pause();
});

export const { dialler, notifications } = createPretendPager(conditions);
