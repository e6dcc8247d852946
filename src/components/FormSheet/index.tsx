import type { Config } from 'final-form';
import { useState, type ReactNode } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { DiscardPrompt } from '../DiscardPrompt';
import { Sheet, type SheetProps } from '../Sheet';
import { SubmitButton } from '../SubmitButton';

interface FormSheetProps<Values>
  extends
    Pick<SheetProps, 'isVisible' | 'onClose' | 'title'>,
    Pick<Config<Values>, 'initialValues' | 'onSubmit'> {
  submitLabel: string;
  children: (props: FormRenderProps<Values>) => ReactNode;
}

/** How often the sheet has opened, and `initialValues` as they were the last time. */
function useLastOpening<Values>(isVisible: boolean, initialValues: Values) {
  const [opening, setOpening] = useState({
    isVisible,
    count: 0,
    initialValues,
  });
  if (opening.isVisible !== isVisible) {
    setOpening(
      isVisible
        ? { isVisible, count: opening.count + 1, initialValues }
        : { ...opening, isVisible },
    );
  }
  return opening;
}

// The prompt is part of this sheet, because react-final-form resets a field that remounts.
function GuardedSheet({
  isDirty,
  submitLabel,
  onClose,
  ...sheetProps
}: SheetProps & { isDirty: boolean; submitLabel: string }) {
  const [isPrompting, setIsPrompting] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => setIsPrompting(true) : onClose}
      footer={
        isPrompting ? (
          <DiscardPrompt
            onDiscard={onClose}
            onCancel={() => setIsPrompting(false)}
          />
        ) : (
          <SubmitButton label={submitLabel} />
        )
      }
    />
  );
}

/** A sheet with a form that starts fresh each time, and asks before it discards typed text. */
export function FormSheet<Values>({
  initialValues,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps<Values>) {
  const opening = useLastOpening(sheetProps.isVisible, initialValues);
  return (
    <Form<Values>
      key={opening.count}
      initialValues={opening.initialValues}
      onSubmit={onSubmit}
    >
      {renderProps => (
        <GuardedSheet {...sheetProps} isDirty={Boolean(renderProps.dirty)}>
          {children(renderProps)}
        </GuardedSheet>
      )}
    </Form>
  );
}
