import moment from 'moment';
import { useState } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';
import type { DatePickerProps } from '../../src/services/AppServices';

const DATE_FORMAT = 'YYYY-MM-DD';
const INPUT_LABEL = `Date (${DATE_FORMAT})`;
const BUTTON_COLOR = '#1A1A2E';

function DateDialog(props: DatePickerProps) {
  const [text, setText] = useState(moment(props.date).format(DATE_FORMAT));
  const date = moment(text, DATE_FORMAT, true);
  const isSelectable = date.isBetween(
    props.minimumDate ?? date,
    props.maximumDate ?? date,
    'day',
    '[]',
  );

  return (
    <Modal transparent aria-label={INPUT_LABEL} onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text>{INPUT_LABEL}</Text>
          <TextInput
            autoFocus
            accessibilityLabel={INPUT_LABEL}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Button
            title={props.confirmLabel}
            color={BUTTON_COLOR}
            disabled={!isSelectable}
            onPress={() => props.onConfirm(date.toDate())}
          />
          <Button
            title={props.cancelLabel}
            color={BUTTON_COLOR}
            onPress={props.onCancel}
          />
        </View>
      </View>
    </Modal>
  );
}

/** Takes the date as text. Like the system picker, it confirms only dates in range. */
export function FakeDatePicker(props: DatePickerProps) {
  return props.isVisible ? <DateDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: '#00000080',
  },
  dialog: { gap: 12, padding: 24, borderRadius: 16, backgroundColor: 'white' },
  input: { padding: 12, borderWidth: 1, borderRadius: 8, fontSize: 17 },
});
