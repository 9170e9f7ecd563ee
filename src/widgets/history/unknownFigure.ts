/** Stands in for a figure that has not been read. */
export const UNKNOWN_FIGURE = '–';
