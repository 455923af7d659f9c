import { z } from 'zod';

/** Returns a schema in which the variables of `shape` are either all set or all unset. */
function buildStoreSchema(shape) {
  const names = Object.keys(shape);
  return z
    .object(shape)
    .partial()
    .superRefine((config, context) => {
      const setName = names.find((name) => config[name] !== undefined);
      if (!setName) return;
      for (const name of names.filter((required) => config[required] === undefined)) {
        context.addIssue({ code: 'custom', path: [name], message: `is required with ${setName}` });
      }
    });
}

const appleConfigSchema = buildStoreSchema({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: z.string(),
  // Comma-separated paths.
  APPLE_ROOT_CERTIFICATE_FILES: z.string(),
});

const googleConfigSchema = buildStoreSchema({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string(),
});

export const billingConfigSchema = appleConfigSchema.and(googleConfigSchema);
