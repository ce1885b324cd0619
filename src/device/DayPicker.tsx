import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DaySheet from '../components/form/DaySheet';
import type { DayPickerProps } from '../services/device';

/** Android's picker is a dialog, which the library's component would reset on every render. */
function AndroidDayPicker({ value, earliest, onChoose, onClose }: DayPickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      minimumDate: earliest,
      onDismiss: onClose,
      onValueChange(_, day) {
        onClose();
        onChoose(day);
      },
    }),
  );
  useEffect(() => {
    open();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

function IosDayPicker(props: DayPickerProps): ReactElement {
  return (
    <DaySheet {...props}>
      {(day, setDay) => (
        <DateTimePicker
          display="inline"
          value={day}
          minimumDate={props.earliest}
          onValueChange={(_, next) => setDay(next)}
        />
      )}
    </DaySheet>
  );
}

export default Platform.OS === 'android' ? AndroidDayPicker : IosDayPicker;
