// What the emulator loads. Each stack bundles index.ts into its own folder.
// While it lists the functions, the CLI withholds our variables, but the project id ends in the port.
process.env.PAKKA_PORT = process.env.GCLOUD_PROJECT.split('-').at(-1);
process.setSourceMapsEnabled(true);
module.exports = require(`../../.local/${process.env.PAKKA_PORT}/functions.js`).backend;
