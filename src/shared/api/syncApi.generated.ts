// Generated from server/api/openapi.yaml by `node scripts/server/generate-api-types.js`. Do not edit.

export interface paths {
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Store a batch of records
         * @description Atomic. Creates the store on first use. A record replaces the stored one only if its `updatedAt` is later. Stale and duplicate records are acknowledged too, so a retry is harmless. An id may occur more than once in a batch.
         */
        post: operations["pushRecords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read the records changed after a cursor
         * @description Returns records in commit order. For a key that has no store yet, an empty `since` returns no records and an empty cursor, and creates nothing.
         */
        get: operations["pullRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/store": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Erase a store
         * @description Erases the records. The key gets 410 from then on, also for a repeated deletion, and also if it had no store.
         */
        delete: operations["deleteStore"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * WebSocket change feed
         * @description The client's first frame, due within 10 seconds, is a text frame that holds the 64 hex digits of the store key and nothing else. The server then sends `StoreEvent` text frames. Pull after each one. The store need not exist yet. Close codes: 4401 for a missing or malformed key, 4410 for a deleted store, 4429 for a rate or socket limit, 1013 while the database is unavailable, and 1001 at shutdown.
         */
        get: operations["subscribeToChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Health check */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description `id`, `type` and `updatedAt` are the associated data of the encrypted payload, so each has one accepted spelling and is returned unchanged. */
        SyncRecord: {
            /**
             * Format: uuid
             * @description A lowercase UUID of any version.
             */
            id: string;
            /** @description Opaque to the server. No control characters. */
            type: string;
            /**
             * Format: date-time
             * @description RFC 3339 in UTC with milliseconds, as `Date.prototype.toISOString` writes it.
             * @example 2027-06-10T07:00:00.000Z
             */
            updatedAt: string;
            /**
             * Format: byte
             * @description Standard padded base64 of at most 16 KiB.
             */
            payload: string;
        };
        PushResponse: {
            /** @description The id of every record of the batch, in request order. */
            acceptedIds: string[];
        };
        PullResponse: {
            records: components["schemas"]["SyncRecord"][];
            /** @description Opaque and URL-safe. Empty while the key has no store. */
            cursor: string;
            hasMore: boolean;
        };
        StoreEvent: {
            /**
             * @description `ready` is sent once, when the subscription is active. `changed` follows a commit that changed the store; commits close together may share one frame.
             * @enum {string}
             */
            type: "ready" | "changed";
        };
        Health: {
            /** @enum {string} */
            status: "ok";
        };
        /** @description RFC 9457 problem details. */
        Problem: {
            title: string;
            status: number;
            /**
             * @description Stable; branch on this or on `status`, never on `detail`.
             * @enum {string}
             */
            code: "invalid_request" | "invalid_store_key" | "not_found" | "method_not_allowed" | "request_timeout" | "unknown_cursor" | "store_deleted" | "request_too_large" | "too_many_records" | "payload_too_large" | "quota_exceeded" | "rate_limited" | "unavailable";
            detail: string;
            /**
             * @description The parameter or body path at fault.
             * @example records[3].updatedAt
             */
            field?: string;
        };
    };
    responses: {
        /** @description `invalid_request`: the request is malformed. Nothing is stored. */
        BadRequest: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description `invalid_store_key`: the store key is missing or malformed. */
        Unauthorized: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description `request_timeout`: the body arrived too slowly. Nothing is stored. */
        RequestTimeout: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description `unknown_cursor`: this store did not issue the cursor. It is malformed, belongs to another store, or predates a wipe or restore of the database. Pull from the beginning and push every record again. */
        UnknownCursor: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description `store_deleted`: the store was erased and its key is permanently invalid. */
        StoreDeleted: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description `request_too_large`, `too_many_records`, `payload_too_large` or `quota_exceeded`. Nothing is stored. */
        LimitExceeded: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description `rate_limited`: too many requests, new stores or sockets. */
        RateLimited: {
            headers: {
                "Retry-After": components["headers"]["RetryAfter"];
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description `unavailable`: the database operation failed. Retrying is safe. */
        Unavailable: {
            headers: {
                "Retry-After": components["headers"]["RetryAfter"];
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: {
        /** @description Seconds to wait before the next attempt. */
        RetryAfter: number;
    };
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    pushRecords: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncRecord"][];
            };
        };
        responses: {
            /** @description The batch is committed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            400: components["responses"]["BadRequest"];
            401: components["responses"]["Unauthorized"];
            408: components["responses"]["RequestTimeout"];
            410: components["responses"]["StoreDeleted"];
            413: components["responses"]["LimitExceeded"];
            429: components["responses"]["RateLimited"];
            503: components["responses"]["Unavailable"];
        };
    };
    pullRecords: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous page. Empty or absent starts from the beginning. */
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            400: components["responses"]["BadRequest"];
            401: components["responses"]["Unauthorized"];
            409: components["responses"]["UnknownCursor"];
            410: components["responses"]["StoreDeleted"];
            429: components["responses"]["RateLimited"];
            503: components["responses"]["Unavailable"];
        };
    };
    deleteStore: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The store is erased. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            401: components["responses"]["Unauthorized"];
            410: components["responses"]["StoreDeleted"];
            429: components["responses"]["RateLimited"];
            503: components["responses"]["Unavailable"];
        };
    };
    subscribeToChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connection is upgraded to a WebSocket. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            400: components["responses"]["BadRequest"];
            429: components["responses"]["RateLimited"];
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The database answers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            503: components["responses"]["Unavailable"];
        };
    };
}
