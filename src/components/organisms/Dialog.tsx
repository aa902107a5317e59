import { useEffect } from 'react';
import { Animated, BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import type { DialogRequest } from '../../context/FeedbackContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Column, Row } from '../atoms/Layout';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  resolve,
}: DialogRequest) {
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  useAnnouncement(`${title}\n${message}`);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      resolve(false);
      return true;
    });
    return () => subscription.remove();
  }, [resolve]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}>
      <Column role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <Row canWrap style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              label={cancelLabel}
              variant="outline"
              isFlexible
              onPress={() => resolve(false)}
            />
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isFlexible
            onPress={() => resolve(true)}
          />
        </Row>
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.scrim },
  dialog: { padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.card },
  buttons: { marginTop: spacing.sm },
});
