import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { forChallenge } from '@/screens/shared/forChallenge';

export default forChallenge(HistoryScreen);
