export { DisplaysScreen as default } from '@/components/displays/DisplaysScreen';
