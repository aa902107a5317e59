import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Column, Row } from '../atoms/Layout';
import { Touchable } from '../atoms/Touchable';
import { fieldStyles } from '../fields/Field';

const KEY_ROWS = ['123', '456', '789', '−0.'];
const KEY_LABELS: Record<string, string> = { '−': 'Minus', '.': 'Decimal point' };
const MAX_LENGTH = 20;

function applyKey(text: string, key: string): string {
  if (key === '−') {
    return text.startsWith('-') ? text.slice(1) : `-${text}`;
  }
  const isRefused = text.length >= MAX_LENGTH || (key === '.' && text.includes('.'));
  return isRefused ? text : text + key;
}

interface Props {
  /** A number as text, or empty. */
  value: string;
  onChange(value: string): void;
}

/** The system's numeric keyboards lack a minus sign or use a comma, so the app draws its own. */
export function NumericKeypad({ value, onChange }: Props) {
  // "-" and "." are not numbers yet, so they stay here and are never saved as an answer.
  const [prefix, setPrefix] = useState('');
  const text = value || prefix;

  function changeText(nextText: string) {
    const isNumber = /\d/.test(nextText);
    setPrefix(isNumber ? '' : nextText);
    onChange(isNumber ? nextText : '');
    AccessibilityInfo.announceForAccessibility(nextText.replace('-', 'minus ') || 'Empty');
  }

  return (
    <Column gap="sm">
      <View style={[fieldStyles.box, styles.display, value !== '' && styles.filledDisplay]}>
        <AppText
          variant={text ? 'title' : 'input'}
          color={text ? 'text' : 'textSecondary'}

          isTabular
          isFlexible
        >
          {text.replace('-', '−') || 'Enter your answer'}
        </AppText>
        <IconButton
          icon={Delete}
          label="Delete last digit"
          isSquare
          onPress={() => changeText(text.slice(0, -1))}
        />
      </View>
      {KEY_ROWS.map(keys => (
        <Row key={keys}>
          {[...keys].map(key => (
            <Touchable
              key={key}
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => changeText(applyKey(text, key))}
              style={styles.key}
            >
              <AppText variant="title" color="primary">
                {key}
              </AppText>
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { minHeight: 58, paddingRight: 6 },
  filledDisplay: { borderColor: colors.primary },
  key: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
