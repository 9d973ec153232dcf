import { MatchScreen } from '@/screens/match/MatchScreen';
import { forChallenge } from '@/screens/shared/forChallenge';

export default forChallenge(MatchScreen);
