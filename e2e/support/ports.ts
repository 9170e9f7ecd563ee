export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

/** Where the preview under test proxies `/sync`. It is never the development server's port. */
export const SYNC_SERVER_PORT = PREVIEW_PORT + 10_000;
