export { RotationScreen as default } from '@/components/rotation/RotationScreen';
