import { createForm, type Config } from 'final-form';
import arrayMutators from 'final-form-arrays';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Form } from 'react-final-form';
import { useLatestRef } from '../../hooks/useLatestRef';

interface DraftFormProps<Values>
  extends PropsWithChildren, Pick<Config<Values>, 'validate'> {
  /** Read once, like `validate`. To start from other values, change the form's `key`. */
  initialValues: Values;
  onChange: (values: Values) => void;
}

const NO_SUBSCRIPTION = {};

function doNothing() {}

/**
 * Sets `values` as changes, not as `initialValues`: react-final-form resets a
 * field to its initial value whenever it mounts again, which would undo edits.
 */
function createFilledForm<Values extends object>(
  values: Values,
  validate: Config<Values>['validate'],
) {
  const form = createForm<Values>({
    onSubmit: doNothing,
    mutators: { ...arrayMutators },
  });
  for (const name in values) {
    // A registered field has its value on its first render.
    form.registerField(name, doNothing, NO_SUBSCRIPTION);
    form.change(name, values[name]);
  }
  form.setConfig('validate', validate);
  return form;
}

/** A form that reports every change. Submitting it only reveals its errors. */
export function DraftForm<Values extends object>({
  initialValues,
  validate,
  onChange,
  children,
}: DraftFormProps<Values>) {
  const onChangeRef = useLatestRef(onChange);
  const [form] = useState(() => createFilledForm(initialValues, validate));

  useEffect(() => {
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
  }, [form, onChangeRef]);

  return (
    <Form<Values>
      form={form}
      subscription={NO_SUBSCRIPTION}
      onSubmit={doNothing}
    >
      {() => children}
    </Form>
  );
}
