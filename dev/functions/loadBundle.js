// What the emulator loads. Each stack bundles index.ts into its own folder.
process.setSourceMapsEnabled(true);
module.exports = require(`../../.local/${process.env.PAKKA_PORT}/functions.js`).backend;
