import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import settings from './releaseSettings';
import { startCrashReports } from './src/device/crashReports';
import { openPhone } from './src/device/phone';
import { openFirebase } from './src/services/firebase';

// Runs first, so that an error during the remaining startup is reported.
const reportError = startCrashReports(settings.sentryDsn);
const { device, storage, persistence } = openPhone(settings);

/** @type {import('./src/services/services').Services} */
const services = {
  firebase: openFirebase(settings.firebase, persistence),
  device,
  // The operator's vendors go here. A feature whose vendor is absent says that it is unavailable.
  vendors: {},
  operator: settings.operator,
  storage,
  reportError,
};

const Pakka = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Pakka);
