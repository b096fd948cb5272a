export { ApproveScreen as default } from '@/components/displays/ApproveScreen';
