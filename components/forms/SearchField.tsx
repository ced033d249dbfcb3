import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { FieldFrame } from './FieldFrame';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <FieldFrame style={styles.frame}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        label="Search batches"
        placeholder="Variety, location or notes"
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: 0 },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
