/** Values that react-native-dotenv inlines from `.env` at build time. */
declare module '@env' {
  export const DOSEDAY_SYNC_URL: string | undefined;
}
