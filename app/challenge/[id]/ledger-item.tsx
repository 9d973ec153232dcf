import { LedgerItemScreen } from '@/screens/ledger/LedgerItemScreen';
import { forChallenge } from '@/screens/shared/forChallenge';

export default forChallenge(LedgerItemScreen);
