export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

/** Where the preview under test proxies `/sync`. It is never the development server's address. */
export const SYNC_SERVER_ADDRESS = `127.0.0.1:${PREVIEW_PORT + 10_000}`;
