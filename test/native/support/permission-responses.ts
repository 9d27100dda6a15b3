export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
