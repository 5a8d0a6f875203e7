/** A failure that a test asked a stand-in for. Any other error that is logged fails the test. */
export class DeviceFault extends Error {}

/** The faults that the app has logged during this test. */
export const loggedFaults = [];
