import type { Config } from 'final-form';
import { useState, type ReactNode } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { DiscardPrompt } from '../DiscardPrompt';
import { SheetPanel, type SheetPanelProps } from '../Sheet/SheetPanel';
import { SheetPortal } from '../Sheet/SheetPortal';
import { SubmitButton } from '../SubmitButton';

interface FormPanelProps<Values>
  extends
    Pick<SheetPanelProps, 'onClose' | 'title'>,
    Pick<Config<Values>, 'initialValues' | 'onSubmit'> {
  submitLabel: string;
  children: (props: FormRenderProps<Values>) => ReactNode;
}

function FormPanel<Values>({
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onClose,
  children,
}: FormPanelProps<Values>) {
  // Form resets its fields whenever `initialValues` changes, which a refetch would cause.
  const [valuesAtOpening] = useState(initialValues);
  const [isPrompting, setIsPrompting] = useState(false);

  // The prompt replaces only the footer, because react-final-form resets a field that remounts.
  const footer = isPrompting ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setIsPrompting(false)} />
  ) : (
    <SubmitButton label={submitLabel} />
  );
  return (
    <Form<Values> initialValues={valuesAtOpening} onSubmit={onSubmit}>
      {renderProps => (
        <SheetPanel
          title={title}
          footer={footer}
          onClose={renderProps.dirty ? () => setIsPrompting(true) : onClose}
        >
          {children(renderProps)}
        </SheetPanel>
      )}
    </Form>
  );
}

/** A sheet with a form that starts fresh each time, and asks before it discards typed text. */
export function FormSheet<Values>({
  isVisible,
  ...panelProps
}: FormPanelProps<Values> & { isVisible: boolean }) {
  return (
    <SheetPortal isVisible={isVisible}>
      <FormPanel {...panelProps} />
    </SheetPortal>
  );
}
