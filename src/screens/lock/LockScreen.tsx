import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {BrandedScreen} from '../../components/BrandedScreen';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useSessionManager} from '../../context/SessionContext';
import {useUnlock} from './useUnlock';

export function LockScreen({canPrompt}: {canPrompt: boolean}) {
  const {t} = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const {biometryType, errorMessage, unlockWithBiometrics, unlockWithPasscode} =
    useUnlock(canPrompt);

  if (isSigningOut) {
    return <SignOutQuestion onCancel={() => setIsSigningOut(false)} />;
  }
  return (
    <BrandedScreen>
      <Card>
        <CardHeading
          icon="lock-outline"
          title={t('lock.title')}
          message={t('lock.message')}
        />
        {errorMessage && <Banner tone="error" title={errorMessage} />}
        {biometryType && (
          <Button
            icon={
              biometryType === 'faceId' ? 'face-recognition' : 'fingerprint'
            }
            label={t(`lock.unlockWith.${biometryType}`)}
            onPress={unlockWithBiometrics}
          />
        )}
        {biometryType !== undefined && (
          <Button
            variant={biometryType ? 'secondary' : 'primary'}
            icon="dialpad"
            label={t('lock.usePasscode')}
            onPress={unlockWithPasscode}
          />
        )}
        <Button
          variant="text"
          label={t('lock.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      </Card>
    </BrandedScreen>
  );
}

/** Inline, because dialogs are hidden while the app is locked. */
function SignOutQuestion({onCancel}: {onCancel(): void}) {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  return (
    <BrandedScreen>
      <Card>
        <CardHeading
          icon="logout"
          title={t('lock.signOutQuestion.title')}
          message={t('lock.signOutQuestion.message')}
        />
        <Button
          variant="danger"
          label={t('lock.signOut')}
          onPress={() => sessionManager.endSession('signed_out')}
        />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </Card>
    </BrandedScreen>
  );
}

interface CardHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

function CardHeading({icon, title, message}: CardHeadingProps) {
  return (
    <Row gap="md">
      <IconCircle icon={icon} size={52} />
      <Stack fill gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}
