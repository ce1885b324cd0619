// Gradle and Xcode run this file before they bundle a release, so it is plain CommonJS.
const { object, string } = require('yup');
const written = require('./release.json');

const filled = string().trim().required('${path} is empty');

const schema = object({
  firebase: object({ apiKey: filled, appId: filled, projectId: filled }),
  operator: object({
    name: filled,
    email: filled.email('${path} is not an email address'),
    address: filled,
  }),
  googleMapsKey: string().trim().defined(),
});

try {
  module.exports = schema.validateSync(written, { abortEarly: false });
} catch ({ errors }) {
  throw new Error(`Fill in release.json as docs/phone.md describes: ${errors.join(', ')}.`);
}
