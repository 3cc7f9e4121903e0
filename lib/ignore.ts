/** For a failure that changes nothing for the member and leaves nothing to do. */
export const ignore = () => undefined;
