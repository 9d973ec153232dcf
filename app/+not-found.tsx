export { MissingScreen as default } from '@/screens/shared/MissingScreen';
