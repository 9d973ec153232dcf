import { GaugeScreen } from '@/screens/gauge/GaugeScreen';
import { forChallenge } from '@/screens/shared/forChallenge';

export default forChallenge(GaugeScreen);
