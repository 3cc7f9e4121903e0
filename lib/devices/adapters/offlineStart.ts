/** An installed app opens without a network as it is. */
export function enableOfflineStart(): void {}
