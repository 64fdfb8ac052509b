declare namespace NodeJS {
  interface ProcessEnv {
    APPLICATION_ID?: string;
    BUILD_NUMBER?: string;
    EXPO_PUBLIC_SERVER_URL?: string;
  }
}
