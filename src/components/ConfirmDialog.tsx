import {t} from 'i18next';
import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {ConfirmingContext} from '../context/ConfirmingContext';
import {Button} from './Button';
import {Overlay} from './Overlay';
import {Stack} from './Stack';
import {Text} from './Text';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Returns a function that asks in a dialog, and resolves with the answer once it has closed. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({children}: PropsWithChildren) {
  const [request, setRequest] = useState<
    Confirmation & {resolve(isConfirmed: boolean): void}
  >();
  const [isVisible, setIsVisible] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmed = useRef(false);

  const confirm: Confirm = useCallback(
    confirmation =>
      new Promise(resolve => {
        setRequest({...confirmation, resolve});
        setIsVisible(true);
        setIsConfirming(true);
      }),
    [],
  );

  function closeDialog(answer: boolean) {
    isConfirmed.current = answer;
    setIsVisible(false);
  }

  function resolveRequest() {
    setIsConfirming(false);
    request?.resolve(isConfirmed.current);
  }

  return (
    <ConfirmContext value={confirm}>
      <ConfirmingContext value={isConfirming}>{children}</ConfirmingContext>
      {request && (
        <Overlay
          position="center"
          isVisible={isVisible}
          onClose={() => closeDialog(false)}
          onHidden={resolveRequest}>
          <Text role="heading" variant="title">
            {request.title}
          </Text>
          {!!request.message && (
            <Text color="textSecondary">{request.message}</Text>
          )}
          <Stack gap="xs">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => closeDialog(false)}
            />
          </Stack>
        </Overlay>
      )}
    </ConfirmContext>
  );
}
