/** A phone's browser has its own Next and Done. */
export const KeypadKeys = (): null => null;
