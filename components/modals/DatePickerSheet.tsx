import { useState, type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useColors, useColorScheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';
import type {
  DatePickerRequest,
  InlineDatePickerProps,
} from '@/types/date-picker';

import { BottomSheet } from './BottomSheet';

interface DatePickerSheetProps {
  title: string;
  request: DatePickerRequest;
  Picker: ComponentType<InlineDatePickerProps>;
  onClose: (value: Date | null) => void;
}

export function DatePickerSheet({
  title,
  request,
  Picker,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const [value, setValue] = useState(request.value);
  return (
    <BottomSheet title={title} onDismiss={() => onClose(null)}>
      <ScrollView contentContainerStyle={styles.picker}>
        <Picker
          mode={request.mode}
          value={value}
          colorScheme={useColorScheme()}
          accentColor={useColors().primary}
          onChange={setValue}
        />
      </ScrollView>
      <Button
        label="Done"
        onPress={() => onClose(value)}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  button: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
