export { LeaguesScreen as default } from '@/components/teams/LeaguesScreen';
