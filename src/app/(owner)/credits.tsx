export { CreditsScreen as default } from '@/components/account/CreditsScreen';
