import type { Config } from 'final-form';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState, type ReactNode } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import { Sheet, type SheetProps } from '../Sheet';
import { SubmitButton } from '../SubmitButton';

interface FormSheetProps<Values>
  extends
    Pick<SheetProps, 'isVisible' | 'onClose' | 'title'>,
    Pick<Config<Values>, 'initialValues' | 'onSubmit'> {
  submitLabel: string;
  children: (props: FormRenderProps<Values>) => ReactNode;
}

/** Counts how often `isVisible` has become true. */
function useOpenCount(isVisible: boolean) {
  const [state, setState] = useState({ isVisible, openCount: 0 });
  if (state.isVisible !== isVisible) {
    setState({ isVisible, openCount: state.openCount + Number(isVisible) });
  }
  return state.openCount;
}

/** A sheet with a form that starts fresh each time, and asks before it discards typed text. */
export function FormSheet<Values>({
  isVisible,
  onClose,
  title,
  submitLabel,
  children,
  ...formProps
}: FormSheetProps<Values>) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const openCount = useOpenCount(isVisible);

  function handleDiscard() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <Form<Values> key={openCount} keepDirtyOnReinitialize {...formProps}>
      {renderProps => (
        <>
          <Sheet
            isVisible={isVisible && !isConfirmingDiscard}
            onClose={
              renderProps.dirty ? () => setIsConfirmingDiscard(true) : onClose
            }
            title={title}
            footer={<SubmitButton label={submitLabel} />}
          >
            {children(renderProps)}
          </Sheet>
          <ConfirmSheet
            isVisible={isVisible && isConfirmingDiscard}
            onClose={() => setIsConfirmingDiscard(false)}
            icon={PencilOff}
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            isDestructive
            onConfirm={handleDiscard}
          />
        </>
      )}
    </Form>
  );
}
