import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { FileViewProps } from '../services/device';

export default function PdfView({ uri, label, onError }: FileViewProps): ReactElement {
  return (
    <View accessible aria-label={label} style={styles.fill}>
      {/* By default the library accepts any certificate. */}
      <Pdf key={uri} source={{ uri }} trustAllCerts={false} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
