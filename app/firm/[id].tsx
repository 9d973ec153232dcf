export { FirmScreen as default } from '@/screens/firms/FirmScreen';
