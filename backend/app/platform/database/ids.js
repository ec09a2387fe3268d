import { v7 } from 'uuid';

/** Ids grow with time, so new rows land together at the end of an index. */
export const newId = () => v7();
