/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;

/** A 24-hour wall-clock time, `HH:mm`. */
export type LocalTime = string;

/** A wall-clock value without a zone, `YYYY-MM-DDTHH:mm`. String order is chronological order. */
export type LocalDateTime = string;

/** Both ends are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };
