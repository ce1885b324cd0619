import { useEffect, useState, type ReactElement } from 'react';
import { DeviceEventEmitter, Modal, StyleSheet, View } from 'react-native';
import Chip from '../../src/components/kit/Chip';
import Slab from '../../src/components/kit/Slab';
import { theme } from '../../src/constants/theme';
import { SAMPLE_PRICE } from './storeApi';

const SHOW_EVENT = 'showPaymentSheet';
const CHOICES = {
  pay: `Pay ${SAMPLE_PRICE}`,
  payAtApple: 'Pay, where only the customer can ask for a refund',
  pend: 'Stay pending',
  fail: 'Fail',
  cancel: 'Cancel',
};

type PaymentChoice = keyof typeof CHOICES;

export const showPaymentSheet = (): Promise<PaymentChoice> =>
  new Promise(resolve => DeviceEventEmitter.emit(SHOW_EVENT, { resolve }));

export default function PaymentSheet(): ReactElement | null {
  const [request, setRequest] = useState<{ resolve: (choice: PaymentChoice) => void }>();
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(SHOW_EVENT, setRequest);
    return () => subscription.remove();
  }, []);
  if (!request) return null;

  const closeSheet = (choice: PaymentChoice): void => {
    setRequest(undefined);
    request.resolve(choice);
  };

  return (
    <Modal transparent aria-label="Test store" onRequestClose={() => closeSheet('cancel')}>
      <View style={styles.scrim}>
        <Slab
          title="Test store"
          note="No money moves. The preview’s panel settles and refunds payments.">
          {(Object.keys(CHOICES) as PaymentChoice[]).map(choice => (
            <Chip
              key={choice}
              ground={choice === 'pay' ? 'mint' : 'tile'}
              label={CHOICES[choice]}
              onPress={() => closeSheet(choice)}
            />
          ))}
        </Slab>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: theme.space.lg,
    backgroundColor: theme.colors.shade,
  },
});
