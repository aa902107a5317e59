import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { fonts, radii, spacing, tones } from '../../theme';
import { joinDetails } from '../../utils/text';
import { AppText } from '../atoms/AppText';
import { Button, type Action } from '../atoms/Button';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Layout';

interface Props {
  title?: string;
  message: string;
  tone?: 'info' | 'success' | 'warning' | 'danger';
  icon?: LucideIcon;
  action?: Action;
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = tone === 'info' ? Info : CircleAlert,
  action,
}: Props) {
  const isError = tone === 'danger';
  useAnnouncement(isError ? joinDetails(title, message) : undefined);
  return (
    <Row
      gap="md"
      aria-live={isError ? 'off' : 'polite'}
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Icon icon={icon} color={tone} />
      <AppText color={tone} isFlexible>
        {title ? <AppText color={tone} style={styles.title}>{`${title} `}</AppText> : null}
        {message}
      </AppText>
      {action && <Button {...action} variant="outline" isSmall />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  title: { fontFamily: fonts.bold },
});
