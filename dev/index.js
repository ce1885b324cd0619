import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { openDevServices } from './phone/devServices';

const services = openDevServices();
const Pakka = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Pakka);
