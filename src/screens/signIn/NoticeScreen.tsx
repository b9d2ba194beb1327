import type {PropsWithChildren} from 'react';
import {BrandedScreen} from '../../components/BrandedScreen';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Tone} from '../../theme';

interface NoticeScreenProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Explains why the practice cannot be shown. Its children are the buttons for the next step. */
export function NoticeScreen({
  icon,
  tone,
  title,
  message,
  children,
}: NoticeScreenProps) {
  return (
    <BrandedScreen>
      <Card>
        <Row gap="md">
          <IconCircle icon={icon} tone={tone} />
          <Stack fill>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Stack>
        </Row>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
        {children}
      </Card>
    </BrandedScreen>
  );
}
