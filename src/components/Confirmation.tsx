import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

type Props = {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** The content of a sheet that asks before a destructive action. */
export function Confirmation({ message, confirmLabel, cancelLabel, onConfirm, onCancel }: Props) {
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
