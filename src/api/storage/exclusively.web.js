/** A Web Lock, so that the queue is shared by every open tab. */
export const exclusively = async (work) => navigator.locks.request('paint-mix-storage', work);
