import {t} from 'i18next';
import {useRef} from 'react';
import {View} from 'react-native';
import {IconButton} from './IconButton';
import {ListRow, type ListRowProps} from './ListRow';
import {Overlay, type OverlayProps} from './Overlay';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {useAction} from './useAction';

interface BottomSheetProps extends OverlayProps {
  title: string;
}

export function BottomSheet({
  title,
  children,
  ...overlayProps
}: BottomSheetProps) {
  return (
    <Overlay {...overlayProps} position="bottom">
      <Row>
        <Stack fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
        </Stack>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={overlayProps.onClose}
        />
      </Row>
      {children}
    </Overlay>
  );
}

export type SheetAction = ListRowProps & {onPress(): unknown};

/** A menu. The chosen action runs once the sheet has closed, so it may open a dialog or picker. */
export function ActionSheet({
  actions,
  ...sheetProps
}: Pick<BottomSheetProps, 'title' | 'isVisible' | 'onClose'> & {
  actions: SheetAction[];
}) {
  const chosenAction = useRef<SheetAction | null>(null);
  const {runAction: runChosenAction} = useAction(() => {
    const action = chosenAction.current;
    chosenAction.current = null;
    return action?.onPress();
  });

  function chooseAction(action: SheetAction) {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps} onHidden={runChosenAction}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
