/** Whether a request's failure code means that nothing answered, which is normal on a mountain. */
export const isNoSignal = (code) => code === 'offline' || code === 'timeout';
