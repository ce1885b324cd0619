// Node loads this file without a transpiler, so it is CommonJS.
const { object, string, ValidationError } = require('yup');

const SENTRY_DSN_PATTERN = /^https:\/\/\w+@[\w.-]+(:\d+)?(\/[\w-]+)*\/\d+$/;

const requiredString = string().trim().required('${path} is empty');
const optionalString = string().trim().default('');

const releaseSchema = object({
  firebase: object({ apiKey: requiredString, appId: requiredString, projectId: requiredString }),
  operator: object({
    name: requiredString,
    email: requiredString.email('${path} is not an email address'),
    address: requiredString,
  }),
  googleMapsKey: optionalString,
  sentryDsn: optionalString.matches(SENTRY_DSN_PATTERN, {
    message: '${path} is not an HTTPS Sentry DSN',
    excludeEmptyString: true,
  }),
});

/**
 * Returns one message for each missing or invalid value. An empty optional value is valid.
 * @param {unknown} settings The parsed content of release.json.
 * @returns {string[]}
 */
function listSettingProblems(settings) {
  try {
    releaseSchema.validateSync(settings, { abortEarly: false });
    return [];
  } catch (error) {
    if (ValidationError.isError(error)) return error.errors;
    throw error;
  }
}

module.exports = { listSettingProblems, releaseSchema };
