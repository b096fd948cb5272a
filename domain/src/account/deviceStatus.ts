import { type Clock, formatDay, formatTime } from '../time/formatTime';
import { getCalendarDate } from '../time/zonedTime';
import { type Device, HEARTBEAT_INTERVAL_MS } from './devices';

/** One missed heartbeat does not make a display offline. */
const ONLINE_WINDOW_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export function isDeviceOnline({ lastSeenAt }: Pick<Device, 'lastSeenAt'>, nowMs: number): boolean {
  return lastSeenAt !== null && nowMs - lastSeenAt < ONLINE_WINDOW_MS;
}

export function formatDeviceStatus(device: Pick<Device, 'lastSeenAt'>, clock: Clock): string {
  if (device.lastSeenAt === null) return 'Waiting for it to connect';
  if (isDeviceOnline(device, clock.nowMs)) return 'Online now';
  const day = formatDay(getCalendarDate(device.lastSeenAt, clock.timeZone), clock);
  return `Last seen ${day.replace(/^(Today|Yesterday)$/, (word) => word.toLowerCase())}, ${formatTime(device.lastSeenAt, clock)}`;
}
