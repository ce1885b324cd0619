import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import DevApp from './DevApp';
import { openDevServices } from './phone/devServices';

const services = openDevServices();
const Pakka = () => <DevApp services={services} />;

AppRegistry.registerComponent(name, () => Pakka);
