import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

interface Props {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'neutral', size = 40 }: Props) {
  const { fill, text } = tones[tone];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      <AppText
        variant={size > 48 ? 'title' : 'strong'}
        allowFontScaling={false}
        style={{ color: text }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
