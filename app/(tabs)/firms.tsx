export { FirmsScreen as default } from '@/screens/firms/FirmsScreen';
