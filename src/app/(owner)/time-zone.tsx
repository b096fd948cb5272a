export { TimeZoneScreen as default } from '@/components/rotation/TimeZoneScreen';
