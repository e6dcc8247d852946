import type { Config, Decorator } from 'final-form';
import arrayMutators from 'final-form-arrays';
import { useState, type PropsWithChildren } from 'react';
import { Form } from 'react-final-form';
import { useLatestRef } from '../../hooks/useLatestRef';

interface DraftFormProps<Values>
  extends PropsWithChildren, Pick<Config<Values>, 'validate'> {
  /** Read once. To start from other values, change the form's `key`. */
  initialValues: Values;
  onChange: (values: Values) => void;
}

const NO_SUBSCRIPTION = {};

/** A form that reports every change. Submitting it only reveals its errors. */
export function DraftForm<Values>({
  initialValues,
  validate,
  onChange,
  children,
}: DraftFormProps<Values>) {
  const onChangeRef = useLatestRef(onChange);
  const [formProps] = useState(() => {
    const reportChanges: Decorator<Values> = form => {
      let reportedValues = form.getState().values;
      return form.subscribe(
        ({ values }) => {
          if (values !== reportedValues) {
            reportedValues = values;
            onChangeRef.current(values);
          }
        },
        { values: true },
      );
    };
    return {
      initialValues,
      decorators: [reportChanges],
      mutators: { ...arrayMutators },
    };
  });
  return (
    <Form<Values>
      {...formProps}
      subscription={NO_SUBSCRIPTION}
      validate={validate}
      onSubmit={() => {}}
    >
      {() => children}
    </Form>
  );
}
