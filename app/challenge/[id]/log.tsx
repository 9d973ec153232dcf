import { LogDayScreen } from '@/screens/log/LogDayScreen';
import { forChallenge } from '@/screens/shared/forChallenge';

export default forChallenge(LogDayScreen);
