/** Leaves a trace of an unexpected error in the device's own log. Nothing is sent anywhere. */
export const logError = (action, error) => console.error(`${action} failed:`, error);
