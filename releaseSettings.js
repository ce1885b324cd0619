// Gradle and Xcode run this file before they bundle a release, so it is plain CommonJS.
const settings = require('./release.json');
const { listSettingProblems, releaseSchema } = require('./releaseSchema');

const problems = listSettingProblems(settings);
if (problems.length > 0) {
  throw new Error(`Fill in release.json as docs/phone.md describes: ${problems.join(', ')}.`);
}

module.exports = releaseSchema.cast(settings);
