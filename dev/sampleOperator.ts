import type { Operator } from '../src/services/services';

export const SAMPLE_OPERATOR: Operator = {
  name: 'Pakka Homes (sample)',
  email: 'care@pakka.example',
  address: 'Madhapur, Hyderabad 500081',
};
