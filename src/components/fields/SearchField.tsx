import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Layout';
import { inputStyles } from './TextField';

/** A list with fewer items than this shows no search field. */
export const MIN_SEARCHABLE_COUNT = 12;

interface Props {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField({ label, value, autoFocus, onChange }: Props) {
  return (
    <Row style={styles.box}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={200}
        value={value}
        onChangeText={onChange}
        style={inputStyles.input}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
});
