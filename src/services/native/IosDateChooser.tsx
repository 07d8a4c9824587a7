import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, useWindowDimensions, View } from 'react-native';
import { localDate } from '../../utils/formatDate';
import type { DateChooserProps } from '../types';
import { pickerRange } from './pickerRange';
import { styles } from './styles/IosDateChooser.styles';

/** iOS's picker is a bare view that reports every turn of a month, so it gets a sheet and a Done button. */
export function IosDateChooser({
  value,
  latest,
  onChoose,
  onDismiss,
}: DateChooserProps) {
  const [date, setDate] = useState(value);
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  return (
    <Modal
      transparent
      animationType="fade"
      // Left alone, a modal turns the chart upright.
      supportedOrientations={[landscape ? 'landscape' : 'portrait']}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim} onTouchEnd={onDismiss} />
      <View style={styles.sheet}>
        <View style={styles.buttons}>
          <Button title="Cancel" onPress={onDismiss} />
          <Button title="Done" onPress={() => onChoose(date)} />
        </View>
        <DateTimePicker
          {...pickerRange({ value: date, latest })}
          mode="date"
          // A month's grid is taller than a phone on its side.
          display={landscape ? 'spinner' : 'inline'}
          onValueChange={(_event, instant) =>
            setDate(localDate(instant.getTime()))
          }
        />
      </View>
    </Modal>
  );
}
