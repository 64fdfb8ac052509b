declare namespace NodeJS {
  interface ProcessEnv {
    APPLICATION_ID?: string;
    EXPO_PUBLIC_SERVER_URL?: string;
  }
}
