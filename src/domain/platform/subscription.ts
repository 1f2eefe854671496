/** Removes the handler or timer whose registration returned this function. */
export type Unsubscribe = () => void;
