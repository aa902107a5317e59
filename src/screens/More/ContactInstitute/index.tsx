import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import {
  AppText,
  Button,
  Column,
  Header,
  HeroCard,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
} from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useSession } from '../../../context/MemberContext';
import { formatPhoneNumber } from '../../../utils/phoneNumbers';
import { OFFICE_SERVICES } from './officeServices';

export function ContactInstituteScreen() {
  const { name, address, contactEmail, contactPhone } = useSession().institute;
  const { showToast } = useFeedback();
  const phoneText = contactPhone && formatPhoneNumber(contactPhone);
  const details = [address, phoneText, contactEmail].filter(Boolean).join('\n');

  function openLink(url: string) {
    Linking.openURL(url).catch(() => showToast('This phone has no app for that.', 'error'));
  }

  function composeEmail(subject: string) {
    const recipient = encodeURIComponent(contactEmail ?? '').replace('%40', '@');
    openLink(`mailto:${recipient}?subject=${encodeURIComponent(subject)}`);
  }

  return (
    <Screen header={<Header title="Contact institute" />}>
      <ScrollBody>
        <HeroCard>
          <Column gap="xs">
            <AppText variant="title" color="onDark">
              {name}
            </AppText>
            <AppText color="onDarkSecondary" selectable>
              {details ||
                'Your institute hasn’t added its contact details yet. Please visit its office.'}
            </AppText>
          </Column>
          {(contactPhone || contactEmail) && (
            <Row>
              {contactPhone && (
                <Button
                  label="Call"
                  icon={Phone}
                  variant="accent"
                  isFlexible
                  onPress={() => openLink(`tel:${contactPhone}`)}
                />
              )}
              {contactEmail && (
                <Button
                  label="Email"
                  icon={Mail}
                  variant="onDark"
                  isFlexible
                  onPress={() => composeEmail('Enquiry')}
                />
              )}
            </Row>
          )}
        </HeroCard>
        <SectionHeader title="Ask the office about" />
        <RowGroup>
          {OFFICE_SERVICES.map(service => (
            <ListRow
              key={service.title}
              {...service}
              trailing={contactEmail && <Icon icon={Mail} color="textSecondary" />}
              onPress={contactEmail ? () => composeEmail(`${service.title} enquiry`) : undefined}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
