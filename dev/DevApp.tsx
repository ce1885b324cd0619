import type { ReactElement } from 'react';
import App from '../App';
import type { Services } from '../src/services/services';
import PaymentSheet from './billing/PaymentSheet';
export default function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <>
      <App services={services} />
      <PaymentSheet />
    </>
  );
}
