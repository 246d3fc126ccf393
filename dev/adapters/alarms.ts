import type { AlarmsAdapter } from '@/adapters/alarms';

/** Schedules nothing: a page keeps running in a background tab, so the app's own alert fires. */
export const browserAlarms: AlarmsAdapter = {
  requestPermission: async () => true,
  async scheduleAlarm() {},
  async cancelAlarm() {},
};
