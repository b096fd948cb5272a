export { SubscribeScreen as default } from '@/components/subscription/SubscribeScreen';
