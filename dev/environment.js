/** The server settings that development, tests and benchmarks share. */
export const DEV_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'hello@leeward.example',
  SUPPORT_EMAIL: 'support@leeward.example',
  PUBLIC_URL: 'https://leeward.example',
  CODE_HASH_SECRET: 'a-secret-for-development-and-tests-only',
  LOG_LEVEL: 'error',
};
