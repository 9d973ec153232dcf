import { EditChallengeScreen } from '@/screens/challengeForm/EditChallengeScreen';
import { forChallenge } from '@/screens/shared/forChallenge';

export default forChallenge(EditChallengeScreen);
