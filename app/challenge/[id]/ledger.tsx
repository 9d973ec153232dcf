import { LedgerScreen } from '@/screens/ledger/LedgerScreen';
import { forChallenge } from '@/screens/shared/forChallenge';

export default forChallenge(LedgerScreen);
