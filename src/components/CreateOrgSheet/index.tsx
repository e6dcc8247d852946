import { useTranslation } from 'react-i18next';
import { useCreateOrg, type Org } from '../../hooks/queries/useOrgs';
import type { Schemas } from '../../services/api';
import { ORG_TYPES } from '../../utils/sharing';
import { submitForm } from '../../utils/validation';
import { FormSheet } from '../FormSheet';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { OrgNameField } from './OrgNameField';

interface CreateOrgSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCreated: (org: Org) => void;
  initialType?: Schemas['OrgType'];
}

export function CreateOrgSheet({
  onCreated,
  initialType = 'school',
  ...sheetProps
}: CreateOrgSheetProps) {
  const { t } = useTranslation('orgs');
  const createOrg = useCreateOrg();
  return (
    <FormSheet<Schemas['CreateOrgRequest']>
      {...sheetProps}
      title={t('create.title')}
      submitLabel={t('create.submit')}
      initialValues={{ type: initialType }}
      onSubmit={values =>
        submitForm(createOrg.mutateAsync(values).then(onCreated))
      }
    >
      {({ form, values }) => (
        <>
          <SegmentedControl
            role="radio"
            options={ORG_TYPES.map(value => ({
              value,
              label: t(`types.${value}`),
            }))}
            value={values.type}
            onChange={type => form.change('type', type)}
          />
          <OrgNameField type={values.type} />
          <Text variant="caption" isSecondary>
            {t('create.hint')}
          </Text>
        </>
      )}
    </FormSheet>
  );
}
