export { GameDayScreen as default } from '@/components/rotation/GameDayScreen';
